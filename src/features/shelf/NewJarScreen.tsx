import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useLedgerForm } from '@/components/form/useLedgerForm';
import { Header } from '@/components/layout/Header';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { createJar } from '@/domain/commands/jars';
import { MATERIALS } from '@/domain/schema';
import { useFormatter } from '@/hooks/useFormatter';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/services/ServicesContext';
import { useLedgerStore } from '@/state/LedgerStoreContext';

import { createJarFormSchema, getJarFormValues, type JarForm } from './jarForm';
import { JarFormFields } from './JarFormFields';

export function NewJarScreen(): ReactElement {
  const store = useLedgerStore();
  const formatter = useFormatter();
  const { device } = useServices();
  const params = useLocalSearchParams();
  const material = MATERIALS.find((value) => value === params.material) ?? 'rawLacquer';
  const form: JarForm = useLedgerForm({
    defaultValues: getJarFormValues(undefined, material),
    createSchema: ({ unit }) => createJarFormSchema(unit, formatter),
    onClose: useGoBack(),
  });

  return (
    <FormScreen
      form={form}
      header={<Header leading="close" title="New jar" />}
      onSave={() =>
        form.submit((output) =>
          store.executeCommand(createJar, { jarId: device.createId(), ...output }),
        )
      }
    >
      <ScreenScrollView>
        <JarFormFields form={form} />
      </ScreenScrollView>
    </FormScreen>
  );
}
