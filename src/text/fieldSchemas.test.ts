import { DEFAULT_LOCALE } from '../../dev/fakes/fakeDevice';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createTextSchema,
  getMoneyRules,
  getQuantityRules,
  getUnitPriceRules,
  parseNumberField,
  readNumberField,
  type NumberFieldValue,
  type NumberRules,
} from './fieldSchemas';
import { createFormatter } from './formatter';

const pointFormatter = createFormatter(DEFAULT_LOCALE, DEFAULT_LOCALE);
const commaFormatter = createFormatter(
  { ...DEFAULT_LOCALE, decimalSeparator: ',', groupingSeparator: '.' },
  DEFAULT_LOCALE,
);
const GRAMS = getQuantityRules('g');

/** The field's value, or its message. */
function parseField(value: NumberFieldValue, rules = GRAMS, formatter = pointFormatter) {
  const result = parseNumberField(value, rules, formatter);
  return result.ok ? result.value : result.message;
}

describe.each([
  ['.', pointFormatter],
  [',', commaFormatter],
])('where the decimal mark is "%s"', (_mark, formatter) => {
  it.each([
    ['0.034', 0.034],
    ['0,034', 0.034],
    ['.034', 0.034],
    [' 0.034 ', 0.034],
    ['０．０３４', 0.034],
    ['０。０３４', 0.034],
    ['٠٫٠٣٤', 0.034],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1 234,5', 1234.5],
    ['1\u202f234,5', 1234.5],
    ['1’234.5', 1234.5],
    ['12,34,567', 1_234_567],
    ['999,999,999', 999_999_999],
    ['2.', 2],
    ['0.50000', 0.5],
    ['2 g', 2],
    ['2G', 2],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(parseField(text, GRAMS, formatter)).toBe(expectedValue);
  });

  it.each([
    ['-1', /negative/],
    ['−1', /negative/],
    ['abc', /digits only/],
    ['2 ml', /digits only/],
    ['2 mg', /digits only/],
    ['1/2', /digits only/],
    ['5²', /digits only/],
    ['g', /digits only/],
    ['.', /digits only/],
    ['1e3', /without "e"/],
    ['1.2.3', /out of place/],
    ['1 5', /out of place/],
    ['1,23.4', /out of place/],
    ['1000000000', /The most is 999.999.999/],
    ['0.00001', /at most 4 decimal places/],
  ])('refuses "%s" with a message that names the cause', (text, expectedMessage) => {
    expect(parseField(text, GRAMS, formatter)).toMatch(expectedMessage);
  });
});

describe('three digits after one separator', () => {
  it("are decimals after the phone's own mark", () => {
    expect(parseField('1.250', GRAMS, pointFormatter)).toBe(1.25);
    expect(parseField('1,250', GRAMS, commaFormatter)).toBe(1.25);
  });

  it('get a message with both readings after the other mark', () => {
    expect(parseField('1.250', GRAMS, commaFormatter)).toContain('1,25 or 1250');
    expect(parseField('1,250', GRAMS, pointFormatter)).toContain('1.25 or 1250');
  });
});

describe("the field's own symbol", () => {
  function parsePrice(text: string, currencySymbol: string) {
    const formatter = createFormatter(DEFAULT_LOCALE, { ...DEFAULT_LOCALE, currencySymbol });
    return parseField(text, getUnitPriceRules(formatter, 'g'), formatter);
  }

  it.each([
    ['$80', '$', 80],
    ['$.80', '$', 0.8],
    ['$80/g', '$', 80],
    ['80 €', '€', 80],
    ['￥８０', '¥', 80],
    ['80 CHF/g', 'CHF', 80],
    ['Rs.80', 'Rs.', 80],
    ['580', '5', 580],
  ])('is ignored in "%s" where it is %s', (text, currencySymbol, expectedValue) => {
    expect(parsePrice(text, currencySymbol)).toBe(expectedValue);
  });

  it('does not excuse another currency', () => {
    expect(parseField('€80', getMoneyRules(pointFormatter))).toMatch(/digits only/);
  });

  it('does not turn "Rs.80" into 0.8', () => {
    expect(parsePrice('Rs.80', 'Rs')).toMatch(/digits only/);
  });

  it.each(['-$80', '$-80'])('does not hide the sign of "%s"', (text) => {
    expect(parsePrice(text, '$')).toMatch(/negative/);
  });
});

describe('field rules', () => {
  const POSITIVE: NumberRules = { ...GRAMS, isPositive: true };
  const HOURS: NumberRules = {
    ...getQuantityRules('h'),
    maximum: 999,
    increment: { size: 0.25, message: 'Use quarter hours' },
  };
  const DAYS: NumberRules = { affixes: [], decimalCount: 0, maximum: 60 };

  it.each<[NumberFieldValue, number | string, NumberRules]>([
    ['0', 'This must be more than 0', POSITIVE],
    ['1.75', 1.75, HOURS],
    ['1.3', 'Use quarter hours', HOURS],
    ['999.25', 'The most is 999', HOURS],
    ['60', 60, DAYS],
    ['61', 'The most is 60', DAYS],
    ['1.5', 'Use a whole number', DAYS],
  ])('turn %j into %j', (value, expectedResult, rules) => {
    expect(parseField(value, rules)).toBe(expectedResult);
  });

  it('keep an untouched value exactly, beyond the decimals that can be typed', () => {
    expect(parseField(1000 / 3)).toBe(1000 / 3);
  });

  it('refuse a prefilled 0 where the value must be positive', () => {
    expect(parseField(0, POSITIVE)).toBe('This must be more than 0');
  });

  it('refuse a calculated value past the limit', () => {
    expect(parseField(1e12)).toBe('The most is 999,999,999');
  });

  it('give no live preview of an invalid value', () => {
    expect(readNumberField('abc', GRAMS, pointFormatter)).toBeNull();
  });
});

describe.each(['', '  ', '\u3000', null])('the blank value %j', (value) => {
  it('is null in an optional field', () => {
    expect(createOptionalNumberSchema(GRAMS, pointFormatter).parse(value)).toBeNull();
  });

  it('is 0 in an ordinary field', () => {
    expect(createNumberSchema(GRAMS, pointFormatter).parse(value)).toBe(0);
  });

  it('gets its message in a required field', () => {
    const schema = createNumberSchema(
      { ...GRAMS, blankMessage: 'Enter the stock' },
      pointFormatter,
    );
    expect(schema.safeParse(value).error?.issues).toMatchObject([{ message: 'Enter the stock' }]);
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema(60, 'Enter a name');

  it('trims the text', () => {
    expect(schema.parse(' Tea bowl\u3000')).toBe('Tea bowl');
  });

  it('refuses a blank required text', () => {
    expect(schema.safeParse('  ').error?.issues).toMatchObject([{ message: 'Enter a name' }]);
  });

  it('accepts a blank optional text', () => {
    expect(createTextSchema(60).parse('  ')).toBe('');
  });

  it('counts code points', () => {
    expect(schema.parse('𠮷'.repeat(60))).toBe('𠮷'.repeat(60));
  });

  it('says by how much a text is too long', () => {
    expect(schema.safeParse('a'.repeat(62)).error?.issues).toMatchObject([
      { message: 'Keep this to 60 characters. It is 2 over' },
    ]);
  });
});
