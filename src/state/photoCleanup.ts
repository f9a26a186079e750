import { listLedgerPhotoPaths, listPhotoPaths } from '@/domain/ledger';
import type { Ledger, Repair } from '@/domain/schema';
import type { PhotoStorage } from '@/services/photos';

/** The photo paths of the repairs that `next` changed or removed, less those they still hold. */
export function listReleasedPhotoPaths(previous: Ledger, next: Ledger): string[] {
  if (previous.repairs === next.repairs) return [];
  const listChangedPaths = (from: readonly Repair[], to: readonly Repair[]): string[] =>
    from.filter((repair, index) => repair !== to[index]).flatMap(listPhotoPaths);
  const previousPaths = listChangedPaths(previous.repairs, next.repairs);
  if (previousPaths.length === 0) return [];
  const keptPaths = new Set(listChangedPaths(next.repairs, previous.repairs));
  return previousPaths.filter((path) => !keptPaths.has(path));
}

/** Never rejects: a file that cannot be deleted now is removed by the next launch's sweep. */
export async function deleteUnreferencedPhotos(
  photoStorage: PhotoStorage,
  ledger: Ledger,
  candidatePaths: readonly string[],
): Promise<void> {
  if (candidatePaths.length === 0) return;
  const referencedPaths = new Set(listLedgerPhotoPaths(ledger));
  for (const path of candidatePaths) {
    if (!referencedPaths.has(path)) await photoStorage.deletePhoto(path).catch(() => undefined);
  }
}
