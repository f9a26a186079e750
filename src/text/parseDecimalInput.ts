import Big from 'big.js';

export type DecimalInputError =
  | { code: 'blank' | 'negative' | 'exponent' | 'notANumber' | 'misplacedSeparator' }
  | { code: 'ambiguous'; decimalReading: Big; groupedReading: Big };

export type DecimalInputResult = { ok: true; value: Big } | { ok: false; error: DecimalInputError };

export interface DecimalInputOptions {
  /** The phone's decimal mark. */
  decimalSeparator: string;
  /** The field's own currency symbol and unit, which may be typed before or after the number. */
  affixes: readonly string[];
}

/** A longer text cannot be within the limits, and is refused before any pattern runs. */
const MAXIMUM_INPUT_LENGTH = 64;

/** Code points of the digit zero: full-width, Arabic-Indic, Persian and Devanagari. */
const ZERO_CODE_POINTS = [0xff10, 0x0660, 0x06f0, 0x0966];

/** Groups of three digits, or the Indian 12,34,567. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** NFKC is applied only to full-width forms: on the whole text it would read "5²" as 52. */
function normalizeCharacters(text: string): string {
  return text
    .replace(/[^ -~]/g, convertToAsciiDigit)
    .replace(/[\uff01-\uffee]/g, (character) => character.normalize('NFKC'))
    .replace(/[。٫]/g, '.')
    .replace(/、/g, ',')
    .replace(/[−–—]/g, '-')
    .toLowerCase()
    .trim();
}

function stripAffix(text: string, affix: string): string {
  // The point in "Rs.80" may end the abbreviation, so the rest cannot be read as 0.8.
  const isAbbreviation = /[a-z]$/.test(affix) && text.startsWith(`${affix}.`);
  if (text.startsWith(affix) && !isAbbreviation) return text.slice(affix.length).trim();
  return text.endsWith(affix) ? text.slice(0, -affix.length).trim() : text;
}

/** Removes each affix at most once. One that could be part of a number, such as "5", stays. */
function stripAffixes(text: string, affixes: readonly string[]): string {
  const [outerAffix] = affixes
    .filter((affix) => /[^\d.,\s-]/.test(affix) && stripAffix(text, affix) !== text)
    .sort((left, right) => right.length - left.length);
  if (outerAffix === undefined) return text;
  const otherAffixes = affixes.filter((affix) => affix !== outerAffix);
  return stripAffixes(stripAffix(text, outerAffix), otherAffixes);
}

/** The last "." or "," is the decimal mark unless that character occurs more than once. */
function splitAtDecimalMark(text: string): { integer: string; mark: string; fraction: string } {
  const markIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text.charAt(markIndex);
  if (markIndex === -1 || text.indexOf(mark) !== markIndex) {
    return { integer: text, mark: '', fraction: '' };
  }
  return { integer: text.slice(0, markIndex), mark, fraction: text.slice(markIndex + 1) };
}

function createFailure(error: DecimalInputError): DecimalInputResult {
  return { ok: false, error };
}

/** Reads a non-negative number as people type it. It never drops a character to get a result. */
export function parseDecimalInput(text: string, options: DecimalInputOptions): DecimalInputResult {
  if (text.trim().length > MAXIMUM_INPUT_LENGTH) return createFailure({ code: 'notANumber' });
  if (text.trim() === '') return createFailure({ code: 'blank' });
  const number = stripAffixes(normalizeCharacters(text), options.affixes.map(normalizeCharacters));
  if (/^-.*\d/.test(number)) return createFailure({ code: 'negative' });
  if (/^[\d.,]+e[+-]?\d+$/.test(number)) return createFailure({ code: 'exponent' });
  if (!/\d/.test(number) || /[^\d.,\s'’٬]/.test(number)) {
    return createFailure({ code: 'notANumber' });
  }

  const { integer, mark, fraction } = splitAtDecimalMark(number);
  const groupingMarks = new Set(integer.match(/\D/g));
  const isValidInteger =
    groupingMarks.size === 0 ||
    (groupingMarks.size === 1 && GROUPED_INTEGER.test(integer.replace(/\D/g, '_')));
  if (!isValidInteger || /\D/.test(fraction)) return createFailure({ code: 'misplacedSeparator' });

  const value = new Big(`0${integer.replace(/\D/g, '')}.${fraction}0`);
  const couldBeGrouping = /^[1-9]\d{0,2}$/.test(integer) && fraction.length === 3;
  if (couldBeGrouping && mark !== normalizeCharacters(options.decimalSeparator)) {
    const groupedReading = new Big(integer + fraction);
    return createFailure({ code: 'ambiguous', decimalReading: value, groupedReading });
  }
  return { ok: true, value };
}
