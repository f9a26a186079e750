import {
  STEP_KINDS,
  type Jar,
  type Ledger,
  type MaterialLine,
  type Repair,
  type Settings,
  type Step,
  type StepKind,
} from './schema';

export type Currency = Pick<Settings, 'currencySymbol' | 'currencyFractionDigits'>;

export function createEmptyLedger(currency: Currency): Ledger {
  return {
    repairs: [],
    jars: [],
    stockAdjustments: [],
    settings: {
      hourlyWage: 0,
      dailyCuringCost: 0,
      currencySymbol: currency.currencySymbol,
      currencyFractionDigits: currency.currencyFractionDigits,
      appearance: 'system',
      remindersOn: true,
      trackingAsked: false,
      lastBackupAt: null,
    },
  };
}

export function findRepair(ledger: Ledger, pieceId: string): Repair | undefined {
  return ledger.repairs.find((repair) => repair.piece.id === pieceId);
}

export function findJar(jars: readonly Jar[], jarId: string): Jar | undefined {
  return jars.find((jar) => jar.id === jarId);
}

export function listSteps(repair: Repair): Step[] {
  return STEP_KINDS.map((kind) => repair.steps[kind]);
}

export function listStepLines(repair: Repair, stepKind: StepKind): MaterialLine[] {
  const stepId = repair.steps[stepKind].id;
  return repair.materialLines.filter((line) => line.stepId === stepId);
}

export function listPhotoPaths(repair: Repair): string[] {
  const paths = [repair.piece.coverPhotoUri, ...listSteps(repair).map((step) => step.photoUri)];
  return paths.filter((path) => path !== null);
}

export function listLedgerPhotoPaths(ledger: Ledger): string[] {
  return [...new Set(ledger.repairs.flatMap(listPhotoPaths))];
}
