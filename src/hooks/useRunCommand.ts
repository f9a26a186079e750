import { useRef } from 'react';

import type { Command } from '@/domain/commands/command';
import { useLedgerStore } from '@/state/LedgerStoreContext';

import { getSaveErrorMessage } from './saveErrorMessages';
import { useShowToast } from './useShowToast';

export type RunCommand = <Input>(command: Command<Input>, input: Input) => Promise<boolean>;

/**
 * Runs the command of a one-tap action and resolves to whether it was saved. A failure is shown
 * in a toast. Repeating a call that is still running, as a double tap does, has no effect.
 */
export function useRunCommand(): RunCommand {
  const store = useLedgerStore();
  const showToast = useShowToast();
  const runningInputs = useRef(new Set<string>());

  return async (command, input) => {
    const inputKey = JSON.stringify([input]);
    if (runningInputs.current.has(inputKey)) return false;
    runningInputs.current.add(inputKey);
    const result = await store.executeCommand(command, input);
    runningInputs.current.delete(inputKey);
    if (!result.ok) showToast({ tone: 'error', message: getSaveErrorMessage(result.error) });
    return result.ok;
  };
}
