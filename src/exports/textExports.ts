import { formatCalendarDate } from '@/domain/dates';
import type { Ledger } from '@/domain/schema';
import type { Files, FileType, ShareableFile } from '@/services/files';
import type { Services } from '@/services/services';

import { createPiecesCsv } from './piecesCsv';

function writeTextFile(files: Files, title: string, type: FileType, text: string): ShareableFile {
  const output = files.createOutputFile(`${title} ${formatCalendarDate(new Date())}`, type);
  try {
    output.write(new TextEncoder().encode(text));
  } catch (error) {
    output.discard();
    throw error;
  }
  return output.finish();
}

export function exportPiecesCsv(
  ledger: Ledger,
  { files, device }: Pick<Services, 'files' | 'device'>,
): ShareableFile {
  const csv = createPiecesCsv(ledger, device.getLocale().decimalSeparator);
  return writeTextFile(files, 'Kintsugi pieces', 'csv', csv);
}

/** Values stay unparsed strings, because the damage that made them unreadable may be in the JSON. */
export async function exportStoredData({
  files,
  repository,
}: Pick<Services, 'files' | 'repository'>): Promise<ShareableFile> {
  const json = JSON.stringify(await repository.readRawEntries(), null, 2);
  return writeTextFile(files, 'Kintsugi stored data', 'json', json);
}
