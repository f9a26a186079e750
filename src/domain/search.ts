import { listSteps } from './ledger';
import { memoizeByIdentity } from './memoize';
import type { Repair } from './schema';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[\u2018\u2019]/g;

/**
 * Removes case, accents and character width. The final NFC rejoins Japanese voicing marks, which
 * distinguish words and are not accents. iOS types a curly apostrophe by default.
 */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .normalize('NFC');
}

const getSearchText = memoizeByIdentity((repair: Repair): string => {
  const notes = listSteps(repair).map((step) => step.notes);
  return normalizeSearchText([repair.piece.name, repair.piece.owner, ...notes].join('\n'));
});

/** The repairs whose name, owner and notes together contain every word of `query`. */
export function searchRepairs(repairs: readonly Repair[], query: string): readonly Repair[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return repairs;
  return repairs.filter((repair) => {
    const searchText = getSearchText(repair);
    return words.every((word) => searchText.includes(word));
  });
}
