import { useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { Sheet, type SheetProps } from '@/components/ui/Sheet';

import { DiscardDialog } from './DiscardDialog';
import { FormActions, type FormActionsProps } from './FormScreen';

/** A short form in a sheet. Mount it only while it is open, so that it starts fresh each time. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  onSave,
  onClose,
  children,
  ...sheetProps
}: Omit<SheetProps, 'footer'> &
  Pick<FormActionsProps<Values, Output>, 'form' | 'onSave'>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      {...sheetProps}
      onClose={() => (isDirty ? setIsConfirming(true) : onClose())}
      footer={<FormActions form={form} onSave={onSave} />}
    >
      {children}
      {isConfirming && (
        <DiscardDialog onKeepEditing={() => setIsConfirming(false)} onDiscard={onClose} />
      )}
    </Sheet>
  );
}
