import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useLedgerForm } from '@/components/form/useLedgerForm';
import { Header } from '@/components/layout/Header';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ScreenList } from '@/components/layout/ScreenList';
import { CardSegment } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Section, SectionLabel } from '@/components/ui/Section';
import { updateJar } from '@/domain/commands/jars';
import { listJarHistory } from '@/domain/jarUsage';
import { findJar } from '@/domain/ledger';
import type { Jar } from '@/domain/schema';
import { useFormatter } from '@/hooks/useFormatter';
import { useGoBack } from '@/hooks/useGoBack';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { useLedger, useLedgerStore } from '@/state/LedgerStoreContext';
import { MATERIAL_LABELS } from '@/text/labels';
import { spacing } from '@/theme/tokens';

import { HistoryRow } from './HistoryRow';
import { JarActions } from './JarActions';
import { clearPackFields, createJarFormSchema, getJarFormValues, type JarForm } from './jarForm';
import { JarFormFields } from './JarFormFields';
import { StockCard } from './StockCard';

function JarEditor({
  jar,
  onBeforeDelete,
}: {
  jar: Jar;
  onBeforeDelete: () => void;
}): ReactElement {
  const store = useLedgerStore();
  const formatter = useFormatter();
  const repairs = useLedger((ledger) => ledger.repairs);
  const stockAdjustments = useLedger((ledger) => ledger.stockAdjustments);
  const history = useMemo(
    () => listJarHistory({ repairs, stockAdjustments }, jar.id),
    [repairs, stockAdjustments, jar.id],
  );
  const form: JarForm = useLedgerForm({
    defaultValues: getJarFormValues(jar, jar.material),
    createSchema: ({ unit }) => createJarFormSchema(unit, formatter),
    onClose: useGoBack(),
  });

  /** Otherwise Save would write the price from before the restock back. */
  function applyRestockPrice(pricePerUnit: number): void {
    form.resetField('pricePerUnit', { defaultValue: pricePerUnit });
    clearPackFields(form);
  }

  return (
    <FormScreen
      form={form}
      header={<Header leading="back" title={jar.label} subtitle={MATERIAL_LABELS[jar.material]} />}
      onSave={() =>
        form.submit(({ fields }) => store.executeCommand(updateJar, { jarId: jar.id, fields }))
      }
    >
      <ScreenList
        hasFields
        data={history}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === history.length - 1}>
            <HistoryRow entry={item} unit={jar.unit} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <Column gap="md" style={{ paddingBottom: spacing.sm }}>
            <StockCard jar={jar} onPriceChange={applyRestockPrice} />
            <Section title="Details">
              <JarFormFields form={form} jar={jar} />
              <JarActions jar={jar} onBeforeDelete={onBeforeDelete} onDeleted={form.abandon} />
            </Section>
            <SectionLabel title="History" />
          </Column>
        }
      />
    </FormScreen>
  );
}

export function JarScreen(): ReactElement {
  const { jarId } = useLocalSearchParams<{ jarId: string }>();
  const { record: jar, retainRecord } = useRetainedRecord(
    useLedger((ledger) => findJar(ledger.jars, jarId)),
  );
  if (!jar) return <NotFoundScreen subject="Jar" />;
  return <JarEditor key={jar.id} jar={jar} onBeforeDelete={retainRecord} />;
}
