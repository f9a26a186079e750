import { useNavigation } from 'expo-router';
import {
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Notice } from '@/components/ui/Notice';

import { DiscardDialog } from './DiscardDialog';
import type { LedgerForm } from './useLedgerForm';

export interface FormActionsProps<Values extends FieldValues, Output> {
  form: LedgerForm<Values, Output>;
  onSave: () => void;
  /** A button beside Save. */
  secondaryAction?: ReactNode;
}

export function FormActions<Values extends FieldValues, Output>({
  form,
  onSave,
  secondaryAction,
}: FormActionsProps<Values, Output>): ReactElement {
  return (
    <>
      {form.saveErrorMessage ? <Notice tone="error" message={form.saveErrorMessage} /> : null}
      <EqualColumns minimumWidth={90}>
        {secondaryAction}
        <Button variant="primary" title="Save" onPress={onSave} />
      </EqualColumns>
    </>
  );
}

/** Asks before unsaved changes are left by button, swipe or Android back. */
function LeaveGuard<Values extends FieldValues, Output>({
  form,
}: {
  form: LedgerForm<Values, Output>;
}): ReactElement | null {
  const navigation = useNavigation();
  const route = useRoute();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isDirty && !form.isClosing, ({ data }) => {
    // The dialog does not avoid the keyboard.
    Keyboard.dismiss();
    // A link on a screen above can dismiss this one too, and the dialog shows only on top.
    const routes = navigation.getState()?.routes ?? [];
    const coveringCount = routes.length - 1 - routes.findIndex(({ key }) => key === route.key);
    if (coveringCount > 0) navigation.dispatch(StackActions.pop(coveringCount));
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onKeepEditing={() => setBlockedAction(undefined)}
      onDiscard={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}

interface FormScreenProps<Values extends FieldValues, Output> extends FormActionsProps<
  Values,
  Output
> {
  header: ReactNode;
  /** A ScreenScrollView or a ScreenList. */
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  header,
  children,
  ...actionProps
}: FormScreenProps<Values, Output>): ReactElement {
  return (
    <Screen header={header} footer={<FormActions {...actionProps} />}>
      {children}
      <LeaveGuard form={actionProps.form} />
    </Screen>
  );
}
