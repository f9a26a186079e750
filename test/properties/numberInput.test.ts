import fc from 'fast-check';

import { getMoneyRules, parseNumberField } from '@/text/fieldSchemas';
import { createFormatter } from '@/text/formatter';

import { DEFAULT_LOCALE } from '../../dev/fakes/fakeDevice';
import { getPropertyParameters } from './parameters';

const PARAMETERS = getPropertyParameters(1000);

const formatters = fc
  .tuple(
    fc.constantFrom('.,', ',.', ',\u202f', '.’', '٫٬'),
    fc.constantFrom('$', '€', 'CHF', 'kr.', 'R$', 'zł', ''),
  )
  .map(([[decimalSeparator, groupingSeparator], currencySymbol]) =>
    createFormatter(
      { ...DEFAULT_LOCALE, decimalSeparator, groupingSeparator },
      { ...DEFAULT_LOCALE, currencySymbol },
    ),
  );
const numberLikeTexts = fc.string({ unit: fc.constantFrom(..."0015999..,, '-e$") });
const texts = fc.oneof(
  numberLikeTexts,
  fc.string({ unit: 'binary' }),
  fc.string({ size: 'large' }),
);
const amounts = fc
  .tuple(fc.oneof(fc.nat(2000), fc.nat(999_999_998)), fc.nat(9999))
  .map(([integer, fraction]) => Number(`${integer}.${fraction}`));

it('turns any text into a blank, a number within the limits or a message', () => {
  const property = fc.property(texts, formatters, (text, formatter) => {
    const result = parseNumberField(text, getMoneyRules(formatter), formatter);
    if (!result.ok) expect(result.message).toMatch(/^[A-Z].{10,}/);
    else if (result.value === null) expect(text.trim()).toBe('');
    else expect(String(result.value)).toMatch(/^\d{1,9}(\.\d{1,4})?$/);
  });
  fc.assert(property, PARAMETERS);
});

it('never drops or reorders a significant digit', () => {
  const getSignificantDigits = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  const property = fc.property(numberLikeTexts, formatters, (text, formatter) => {
    const result = parseNumberField(text, getMoneyRules(formatter), formatter);
    fc.pre(result.ok);
    expect(getSignificantDigits(String(result.value))).toBe(getSignificantDigits(text));
  });
  fc.assert(property, PARAMETERS);
});

it('reads back the text that an input shows', () => {
  const property = fc.property(amounts, formatters, (value, formatter) => {
    const text = formatter.formatInputNumber(value);
    expect(parseNumberField(text, getMoneyRules(formatter), formatter)).toEqual({
      ok: true,
      value,
    });
  });
  fc.assert(property, PARAMETERS);
});

it('reads back a displayed amount, or asks which of two readings is meant', () => {
  const property = fc.property(amounts, formatters, (value, formatter) => {
    const text = formatter.formatMoney(value);
    const result = parseNumberField(text, getMoneyRules(formatter), formatter);
    if (result.ok) expect(result.value).toBe(value);
    else expect(result.message).toContain(` or ${value}?`);
  });
  fc.assert(property, PARAMETERS);
});
