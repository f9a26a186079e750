import { STEP_KINDS, type Ledger, type Repair } from '@/domain/schema';

/** `newPaths` maps a current path to its replacement. Other paths are unchanged. */
export function replacePhotoPaths(ledger: Ledger, newPaths: ReadonlyMap<string, string>): Ledger {
  function replacePath(path: string | null): string | null {
    return path === null ? null : (newPaths.get(path) ?? path);
  }
  function replaceInRepair(repair: Repair): Repair {
    const steps = { ...repair.steps };
    for (const kind of STEP_KINDS) {
      steps[kind] = { ...steps[kind], photoUri: replacePath(steps[kind].photoUri) };
    }
    const coverPhotoUri = replacePath(repair.piece.coverPhotoUri);
    return { ...repair, piece: { ...repair.piece, coverPhotoUri }, steps };
  }
  return { ...ledger, repairs: ledger.repairs.map(replaceInRepair) };
}
