import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { playHaptic } from '@/hooks/haptics';
import { getSaveErrorMessage } from '@/hooks/saveErrorMessages';
import type { SaveError, SaveResult } from '@/state/ledgerStore';

interface LedgerFormOptions<Values extends FieldValues, Output> {
  defaultValues: DefaultValues<Values>;
  /** Takes the values because one field's rules can depend on another, such as the unit. */
  createSchema: (values: Values) => z.ZodType<Output, Values>;
  /** Leaves the form after a save. It runs once the unsaved-changes guard has been lifted. */
  onClose: () => void;
  /** Returns true if it showed `error` at a field; otherwise the form shows it above Save. */
  showFieldError?: (error: SaveError, form: UseFormReturn<Values, unknown, Output>) => boolean;
}

export interface LedgerForm<Values extends FieldValues, Output> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  /** Validates, then calls `save`. Ignored while a save is running and after one succeeded. */
  submit: (save: (output: Output) => Promise<SaveResult>) => Promise<void>;
  /** Makes `submit` wait for `edit`, which sets a value later and must not reject. */
  trackPendingEdit: (edit: Promise<void>) => void;
  /** Closes the form without saving or asking, for when its record has been deleted. */
  abandon: () => void;
  isClosing: boolean;
  saveErrorMessage: string | undefined;
}

/** The submit path of every form. A refused or failed save leaves the form as typed. */
export function useLedgerForm<Values extends FieldValues, Output extends FieldValues>({
  defaultValues,
  createSchema,
  onClose,
  showFieldError,
}: LedgerFormOptions<Values, Output>): LedgerForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver<Values, unknown, Output, z.ZodType<Output, Values>>(createSchema(values))(
        values,
        context,
        options,
      ),
  });
  // A ref, because the second tap of a double tap arrives before any state has rendered.
  const isLocked = useRef(false);
  const pendingEdit = useRef<Promise<void>>(undefined);
  const [isClosing, setIsClosing] = useState(false);
  const [saveErrorMessage, setSaveErrorMessage] = useState<string>();

  const closeForm = useEffectEvent(onClose);
  useEffect(() => {
    if (isClosing) closeForm();
  }, [isClosing]);

  async function submit(save: (output: Output) => Promise<SaveResult>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setSaveErrorMessage(undefined);
    await pendingEdit.current;

    let result: SaveResult | undefined;
    await form.handleSubmit(async (output) => {
      result = await save(output);
    })();

    playHaptic(result?.ok ? 'success' : 'error');
    if (result?.ok) return setIsClosing(true);
    isLocked.current = false;
    if (result && !showFieldError?.(result.error, form)) {
      setSaveErrorMessage(getSaveErrorMessage(result.error));
    }
  }

  function trackPendingEdit(edit: Promise<void>): void {
    pendingEdit.current = edit;
  }

  return {
    ...form,
    submit,
    trackPendingEdit,
    abandon: () => setIsClosing(true),
    isClosing,
    saveErrorMessage,
  };
}
