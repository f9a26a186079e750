import Big from 'big.js';
import * as z from 'zod';

import { LIMITS } from '@/domain/limits';
import type { Unit } from '@/domain/schema';

import type { Formatter } from './formatter';
import { parseDecimalInput, type DecimalInputError } from './parseDecimalInput';

/**
 * A string is what the user typed. A number is an exact value that the user has not typed over,
 * and is saved unchanged however it is displayed. Null is an empty field.
 */
export type NumberFieldValue = string | number | null;

export interface NumberRules {
  /** The field's own symbol and units, which the user may type too. */
  affixes: readonly string[];
  decimalCount: number;
  maximum?: number;
  isPositive?: boolean;
  increment?: { size: number; message: string };
  /** Makes the field required. */
  blankMessage?: string;
}

export type NumberFieldResult = { ok: true; value: number | null } | { ok: false; message: string };

/** With 9 integer digits, this is the most that a JSON number holds exactly. */
const UNIT_PRICE_DECIMALS = 6;

export function getMoneyRules({ currencySymbol }: Formatter, per?: string): NumberRules {
  const affixes = per === undefined ? [currencySymbol] : [currencySymbol, `/${per}`];
  return { affixes, decimalCount: LIMITS.quantityDecimals };
}

export function getUnitPriceRules(formatter: Formatter, unit: Unit): NumberRules {
  return { ...getMoneyRules(formatter, unit), decimalCount: UNIT_PRICE_DECIMALS };
}

export function getQuantityRules(unit: string): NumberRules {
  return { affixes: [unit], decimalCount: LIMITS.quantityDecimals };
}

function describeInputError(error: DecimalInputError, formatter: Formatter): string {
  switch (error.code) {
    case 'ambiguous': {
      const decimalReading = formatter.formatInputNumber(error.decimalReading);
      const groupedReading = formatter.formatInputNumber(error.groupedReading);
      return `Do you mean ${decimalReading} or ${groupedReading}? Type it that way`;
    }
    case 'negative':
      return "This can't be negative";
    case 'exponent':
      return 'Write the number out in full, without "e"';
    case 'misplacedSeparator':
      return 'A point, comma or space is out of place';
    case 'blank':
    case 'notANumber':
      return `Use digits only, like 12 or ${formatter.formatNumber(0.5)}`;
  }
}

function describeRangeError(value: Big, rules: NumberRules, formatter: Formatter): string | null {
  const { maximum = LIMITS.amount, isPositive } = rules;
  if (value.gt(maximum)) return `The most is ${formatter.formatNumber(maximum)}`;
  return isPositive && value.eq(0) ? 'This must be more than 0' : null;
}

function describePrecisionError(value: Big, rules: NumberRules): string | null {
  const { decimalCount, increment } = rules;
  if (increment && !value.mod(increment.size).eq(0)) return increment.message;
  if (value.round(decimalCount).eq(value)) return null;
  return decimalCount === 0 ? 'Use a whole number' : `Use at most ${decimalCount} decimal places`;
}

function createFieldResult(value: number | null, message: string | null): NumberFieldResult {
  return message === null ? { ok: true, value } : { ok: false, message };
}

export function parseNumberField(
  fieldValue: NumberFieldValue,
  rules: NumberRules,
  formatter: Formatter,
): NumberFieldResult {
  // A prefilled or calculated number keeps its precision, but can still be out of range.
  if (typeof fieldValue === 'number') {
    return createFieldResult(fieldValue, describeRangeError(new Big(fieldValue), rules, formatter));
  }

  const { decimalSeparator } = formatter;
  const result = parseDecimalInput(fieldValue ?? '', { affixes: rules.affixes, decimalSeparator });
  if (!result.ok) {
    return result.error.code === 'blank'
      ? createFieldResult(null, rules.blankMessage ?? null)
      : { ok: false, message: describeInputError(result.error, formatter) };
  }

  const { value } = result;
  return createFieldResult(
    value.toNumber(),
    describeRangeError(value, rules, formatter) ?? describePrecisionError(value, rules),
  );
}

/** The field's number for a live preview: null while it is blank or invalid. */
export function readNumberField(
  fieldValue: NumberFieldValue,
  rules: NumberRules,
  formatter: Formatter,
): number | null {
  const result = parseNumberField(fieldValue, rules, formatter);
  return result.ok ? result.value : null;
}

/** A blank field becomes null. */
export function createOptionalNumberSchema(
  rules: NumberRules,
  formatter: Formatter,
): z.ZodType<number | null, NumberFieldValue> {
  return z.union([z.string(), z.number(), z.null()]).transform((fieldValue, context) => {
    const result = parseNumberField(fieldValue, rules, formatter);
    if (result.ok) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}

/** A blank field becomes 0, unless `rules.blankMessage` makes it required. */
export function createNumberSchema(
  rules: NumberRules,
  formatter: Formatter,
): z.ZodType<number, NumberFieldValue> {
  return createOptionalNumberSchema(rules, formatter).transform((value) => value ?? 0);
}

/** Trims the text. `blankMessage` makes the field required. */
export function createTextSchema(
  maximumLength: number,
  blankMessage?: string,
): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const excessLength = [...text].length - maximumLength;
      if (text === '' && blankMessage !== undefined) context.addIssue(blankMessage);
      if (excessLength > 0) {
        context.addIssue(`Keep this to ${maximumLength} characters. It is ${excessLength} over`);
      }
    });
}
