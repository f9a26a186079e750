import { useRef } from 'react';

import type { Command } from '@/domain/commands/command';
import { useLedgerStore } from '@/state/LedgerStoreContext';
import type { Toast } from '@/state/toastStore';

import { getSaveErrorMessage } from './saveErrorMessages';
import { useShowToast } from './useShowToast';

export type RunCommand = <Input>(
  command: Command<Input>,
  input: Input,
  /** Offered in the toast after a failed write, for an action that has no other button. */
  retryAction?: Toast['action'],
) => Promise<boolean>;

/**
 * Runs the command of a one-tap action and resolves to whether it was saved. A failure is shown
 * in a toast. Repeating a call that is still running, as a double tap does, has no effect.
 */
export function useRunCommand(): RunCommand {
  const store = useLedgerStore();
  const showToast = useShowToast();
  const runningInputs = useRef(new Set<string>());

  return async (command, input, retryAction) => {
    const inputKey = JSON.stringify([input]);
    if (runningInputs.current.has(inputKey)) return false;
    runningInputs.current.add(inputKey);
    const result = await store.executeCommand(command, input);
    runningInputs.current.delete(inputKey);
    if (result.ok) return true;
    const action = result.error.code === 'writeFailed' ? retryAction : undefined;
    showToast({ tone: 'error', message: getSaveErrorMessage(result.error), action });
    return false;
  };
}
