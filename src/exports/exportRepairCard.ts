import type { ShareableFile } from '@/services/files';
import type { Services } from '@/services/services';

import { createRepairCard, type RepairCardInput } from './repairCard';
import { loadCardFigures } from './repairCardFigures';
import { renderRepairCardHtml } from './repairCardHtml';

const A4_PAGE = { pageWidthPt: 595, pageHeightPt: 842 };

/** A file name holds 255 bytes, and a code point takes up to 4. */
const MAXIMUM_NAME_LENGTH = 50;

/** Drops ASCII punctuation, much of which is invalid in a file name or a file URI. */
function createBaseName(pieceName: string): string {
  const words = pieceName.replace(/[^\w\u00a0-\uffff'-]+/g, ' ');
  return `${[...words].slice(0, MAXIMUM_NAME_LENGTH).join('').trim()} repair card`.trim();
}

export async function exportRepairCard(
  input: RepairCardInput,
  { files, photoStorage }: Pick<Services, 'files' | 'photoStorage'>,
): Promise<ShareableFile> {
  const figures = await loadCardFigures(input.repair, input.jars, photoStorage);
  const html = renderRepairCardHtml(createRepairCard(input), figures);
  return files.printToPdf(createBaseName(input.repair.piece.name), { html, ...A4_PAGE });
}
