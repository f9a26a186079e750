import { listSteps } from './ledger';
import { memoizeByIdentity } from './memoize';
import type { Repair } from './schema';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that NFKD leaves as they are. iOS types a curly apostrophe by default. */
const PLAIN_FORMS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const PLAIN_FORM_PATTERN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/**
 * Removes case, accents and character width. The final NFC rejoins Japanese voicing marks, which
 * distinguish words and are not accents.
 */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .replace(PLAIN_FORM_PATTERN, (character) => PLAIN_FORMS[character] ?? character)
    .normalize('NFC');
}

const getSearchText = memoizeByIdentity((repair: Repair): string => {
  const notes = listSteps(repair).map((step) => step.notes);
  return normalizeSearchText([repair.piece.name, repair.piece.owner, ...notes].join('\n'));
});

/** Normalises the text of `repairs` ahead of the first `searchRepairs`. */
export function prepareSearch(repairs: readonly Repair[]): void {
  repairs.forEach((repair) => getSearchText(repair));
}

/** The repairs whose name, owner and notes together contain every word of `query`. */
export function searchRepairs(repairs: readonly Repair[], query: string): readonly Repair[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return repairs;
  return repairs.filter((repair) => {
    const searchText = getSearchText(repair);
    return words.every((word) => searchText.includes(word));
  });
}
