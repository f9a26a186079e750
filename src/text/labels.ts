import type { Verdict } from '@/domain/cost';
import type { Material, PieceKind, Step, StepKind } from '@/domain/schema';

export const PIECE_KIND_LABELS: Record<PieceKind, string> = {
  bowl: 'Bowl',
  plate: 'Plate',
  vase: 'Vase',
  other: 'Other',
};

export const STEP_LABELS: Record<StepKind, string> = {
  break: 'Break',
  bind: 'Bind',
  fill: 'Fill',
  powder: 'Powder',
  return: 'Return',
};

export const STEP_STATE_LABELS: Record<Step['state'], string> = {
  pending: 'Pending',
  inProgress: 'In progress',
  done: 'Done',
};

export const MATERIAL_LABELS: Record<Material, string> = {
  rawLacquer: 'Raw lacquer',
  gold: 'Gold',
  silver: 'Silver',
  tin: 'Tin',
  other: 'Other',
};

export function formatReminderMessage(pieceName: string, stepKind: StepKind): string {
  return `${pieceName}: ${STEP_LABELS[stepKind]} ready to come out of the curing box`;
}

export const VERDICT_LABELS: Record<Verdict, string> = {
  worthMending: 'Worth mending',
  costsMoreThanNew: 'Costs more than new',
  noReplacementPrice: 'No replacement price',
};
