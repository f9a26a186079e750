import { useEffect, useRef, useState, type ReactNode } from 'react';

import type { TaskOptions } from '@/backup/checkpoint';
import { playHaptic } from '@/hooks/haptics';

interface Question {
  title: string;
  message?: string;
  details?: ReactNode;
  confirmTitle: string;
  isDestructive?: boolean;
}

export interface Failure {
  title: string;
  message: string;
}

export type TaskStage =
  | { kind: 'progress'; title: string; fraction: number }
  | ({ kind: 'question'; onConfirm: () => void } & Question)
  | ({ kind: 'failure' } & Failure);

export interface TaskControls {
  /** Shows a progress bar, and returns the options that connect a task to it and to Cancel. */
  showProgress(title: string): TaskOptions;
  /** Rejects on Cancel, which ends the task without a message. */
  requestConfirmation(question: Question): Promise<void>;
}

export interface FileTask {
  /** Kept after the task ends, so that the dialog does not go blank while it fades out. */
  stage: TaskStage | null;
  isVisible: boolean;
  /** Does nothing while another task is running. Never rejects. */
  runTask(
    task: (controls: TaskControls) => Promise<void>,
    describeFailure: (error: unknown) => Failure,
  ): Promise<void>;
  cancelTask(): void;
}

/**
 * Runs one task at a time, shown by a FileTaskDialog. All stages share that one dialog, because
 * iOS cannot present a modal while another is closing.
 */
export function useFileTask(): FileTask {
  const [stage, setStage] = useState<TaskStage | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const runningController = useRef<AbortController | null>(null);
  useEffect(() => () => runningController.current?.abort(), []);

  function showStage(nextStage: TaskStage): void {
    setStage(nextStage);
    setIsVisible(true);
  }

  function createControls(signal: AbortSignal): TaskControls {
    return {
      showProgress(title) {
        showStage({ kind: 'progress', title, fraction: 0 });
        return {
          signal,
          onProgress: (fraction) => setStage({ kind: 'progress', title, fraction }),
        };
      },
      requestConfirmation: (question) =>
        new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('Confirmation was cancelled')));
          showStage({ kind: 'question', ...question, onConfirm: resolve });
        }),
    };
  }

  return {
    stage,
    isVisible,

    async runTask(task, describeFailure) {
      if (runningController.current) return;
      const controller = new AbortController();
      runningController.current = controller;
      try {
        await task(createControls(controller.signal));
        setIsVisible(false);
      } catch (error) {
        if (controller.signal.aborted) {
          setIsVisible(false);
        } else {
          playHaptic('error');
          showStage({ kind: 'failure', ...describeFailure(error) });
        }
      } finally {
        runningController.current = null;
      }
    },

    cancelTask() {
      runningController.current?.abort();
      // A progress dialog stays until its task has cleaned up, so that no edit can race with it.
      if (stage?.kind !== 'progress') setIsVisible(false);
    },
  };
}
