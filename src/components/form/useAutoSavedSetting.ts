import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import type * as z from 'zod';

import { updateSettings } from '@/domain/commands/settings';
import type { Settings } from '@/domain/schema';
import { playHaptic } from '@/hooks/haptics';
import { getSaveErrorMessage } from '@/hooks/saveErrorMessages';
import { useShowToast } from '@/hooks/useShowToast';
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

/**
 * A typed setting that is saved when editing ends. Refused text stays in the field; if the user
 * leaves the screen, a toast names `label` and the cause.
 */
export function useAutoSavedSetting<Name extends keyof Settings>(
  name: Name,
  label: string,
  schema: z.ZodType<Settings[Name]>,
): AutoSavedSetting<Settings[Name]> {
  const store = useLedgerStore();
  const showToast = useShowToast();
  const isScreenFocused = useIsFocused();
  const savedValue = useLedger((ledger) => ledger.settings[name]);
  const [typedText, setTypedText] = useState<string>();
  const [error, setError] = useState<string>();
  /** Several events can end one edit; they share the first one's save. */
  const runningSave = useRef<{ text: string; errorMessage: Promise<string | undefined> }>(null);

  async function saveText(text: string): Promise<string | undefined> {
    const parsed = schema.safeParse(text);
    if (!parsed.success) return parsed.error.issues[0]?.message;

    const result = await store.executeCommand(updateSettings, { [name]: parsed.data });
    playHaptic(result.ok ? 'success' : 'error');
    if (!result.ok) return getSaveErrorMessage(result.error);
    setTypedText((currentText) => (currentText === text ? undefined : currentText));
    return undefined;
  }

  /** Resolves to the error message, if the text was not saved. */
  async function saveTypedText(): Promise<string | undefined> {
    if (typedText === undefined) return undefined;
    if (runningSave.current?.text !== typedText) {
      runningSave.current = { text: typedText, errorMessage: saveText(typedText) };
    }
    const errorMessage = await runningSave.current.errorMessage;
    runningSave.current = null;
    setError(errorMessage);
    return errorMessage;
  }

  // Editing also ends without a blur: by Android's back button, by leaving the app or the screen.
  const endEditing = useEffectEvent(() => void saveTypedText());
  useEffect(() => {
    const keyboardSubscription = Keyboard.addListener('keyboardDidHide', () => endEditing());
    const appStateSubscription = AppState.addEventListener('change', () => endEditing());
    return () => {
      keyboardSubscription.remove();
      appStateSubscription.remove();
    };
  }, []);

  const saveOnLeave = useEffectEvent(async () => {
    const errorMessage = await saveTypedText();
    if (errorMessage)
      showToast({ tone: 'error', message: `${label} not changed. ${errorMessage}` });
  });
  useEffect(() => (isScreenFocused ? () => void saveOnLeave() : undefined), [isScreenFocused]);

  return {
    error,
    inputProps: {
      value: typedText ?? savedValue,
      hasError: error !== undefined,
      onChangeText: (text) => {
        setTypedText(text);
        setError(undefined);
      },
      onBlur: () => void saveTypedText(),
    },
  };
}
