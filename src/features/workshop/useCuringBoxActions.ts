import {
  applyCureChanges,
  invertCureChange,
  planOneMoreDay,
  planTakeOut,
  type CureChange,
} from '@/domain/commands/cures';
import type { OpenCure } from '@/domain/curing';
import { useRunCommand } from '@/hooks/useRunCommand';
import { useShowToast } from '@/hooks/useShowToast';
import { useToastStore, type Toast } from '@/state/toastStore';
import { formatCount } from '@/text/formatter';

interface CuringBoxActions {
  takeOut: (cures: readonly OpenCure[]) => Promise<void>;
  addOneMoreDay: (cure: OpenCure) => Promise<void>;
}

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Each action is one tap, with Undo in its toast. */
export function useCuringBoxActions(): CuringBoxActions {
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  const toastStore = useToastStore();

  async function applyWithUndo(changes: readonly CureChange[], message: string): Promise<void> {
    // An action moves the next row's button under the finger, where a double tap would press it.
    const { toast, shownAtMs } = toastStore.getState();
    if (toast?.action && performance.now() - shownAtMs < DOUBLE_TAP_INTERVAL_MS) return;

    if (changes.length === 0 || !(await runCommand(applyCureChanges, changes))) return;
    const undoAction: Toast['action'] = {
      label: 'Undo',
      onPress: () => void runCommand(applyCureChanges, changes.map(invertCureChange), undoAction),
    };
    showToast({ tone: 'success', message, action: undoAction });
  }

  return {
    takeOut(cures) {
      const changes = cures.flatMap((cure) => planTakeOut(cure) ?? []);
      const pieceCount = new Set(changes.map((change) => change.pieceId)).size;
      const subject =
        pieceCount === 1 ? cures[0]?.repair.piece.name : formatCount(pieceCount, 'piece');
      return applyWithUndo(changes, `${subject} taken out`);
    },
    addOneMoreDay(cure) {
      const change = planOneMoreDay(cure, new Date());
      return applyWithUndo(change ? [change] : [], `${cure.repair.piece.name} is due tomorrow`);
    },
  };
}
