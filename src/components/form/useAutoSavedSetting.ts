import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import type * as z from 'zod';

import { updateSettings } from '@/domain/commands/settings';
import type { Settings } from '@/domain/schema';
import { playHaptic } from '@/hooks/haptics';
import { getSaveErrorMessage } from '@/hooks/saveErrorMessages';
import { useLedger, useLedgerStore } from '@/state/LedgerStoreContext';

interface AutoSavedSetting<Value> {
  error: string | undefined;
  inputProps: {
    value: Value | string;
    hasError: boolean;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
}

/** A typed setting that is saved when editing ends. Refused text stays in the field. */
export function useAutoSavedSetting<Name extends keyof Settings>(
  name: Name,
  schema: z.ZodType<Settings[Name]>,
): AutoSavedSetting<Settings[Name]> {
  const store = useLedgerStore();
  const savedValue = useLedger((ledger) => ledger.settings[name]);
  const [typedText, setTypedText] = useState<string>();
  const [error, setError] = useState<string>();
  /** Several events can end one edit; only the first of them saves. */
  const isSaving = useRef(false);

  async function saveTypedText(): Promise<void> {
    if (typedText === undefined || isSaving.current) return;
    const parsed = schema.safeParse(typedText);
    if (!parsed.success) return setError(parsed.error.issues[0]?.message);

    isSaving.current = true;
    const result = await store.executeCommand(updateSettings, { [name]: parsed.data });
    isSaving.current = false;
    playHaptic(result.ok ? 'success' : 'error');
    setError(result.ok ? undefined : getSaveErrorMessage(result.error));
    if (result.ok) setTypedText((text) => (text === typedText ? undefined : text));
  }

  // Editing also ends without a blur: by Android's back button, by leaving the app or the screen.
  const endEditing = useEffectEvent(() => void saveTypedText());
  useEffect(() => {
    const keyboardSubscription = Keyboard.addListener('keyboardDidHide', () => endEditing());
    const appStateSubscription = AppState.addEventListener('change', () => endEditing());
    return () => {
      keyboardSubscription.remove();
      appStateSubscription.remove();
      endEditing();
    };
  }, []);

  return {
    error,
    inputProps: {
      value: typedText ?? savedValue,
      hasError: error !== undefined,
      onChangeText: setTypedText,
      onBlur: () => void saveTypedText(),
    },
  };
}
