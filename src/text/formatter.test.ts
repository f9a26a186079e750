import { DEFAULT_LOCALE } from '../../dev/fakes/fakeDevice';
import { FIXTURE_NOW } from '../../test/ledgerFixture';
import { createFormatter, formatCount } from './formatter';
import type { DeviceLocale } from './locale';

function createLocaleFormatter(overrides: Partial<DeviceLocale> = {}) {
  const locale = { ...DEFAULT_LOCALE, ...overrides };
  return createFormatter(locale, locale);
}

const formatter = createLocaleFormatter();
const germanFormatter = createLocaleFormatter({ decimalSeparator: ',', groupingSeparator: '.' });

describe('money', () => {
  it.each([
    [0, '$0'],
    [87, '$87'],
    [6.5, '$6.50'],
    [1_234_567.89, '$1,234,567.89'],
    [-12.3, '−$12.30'],
  ])('shows %d as %s', (amount, expectedText) => {
    expect(formatter.formatMoney(amount)).toBe(expectedText);
  });

  it("uses the phone's separators", () => {
    expect(germanFormatter.formatMoney(1234.5)).toBe('$1.234,50');
  });

  it('shows decimals on a whole amount in a column beside a fractional one', () => {
    expect(formatter.createColumnFormatter([40, 6.5])(40)).toBe('$40.00');
  });

  it('shows no decimals in a column of whole amounts', () => {
    expect(formatter.createColumnFormatter([40, 7])(40)).toBe('$40');
  });

  it.each(['CHF', 'zł'])('separates the symbol %s from the digits', (currencySymbol) => {
    const text = createLocaleFormatter({ currencySymbol }).formatMoney(87);
    expect(text).toBe(`${currencySymbol}\u00a087`);
  });

  it.each([
    [80, '$80/g'],
    [0.8, '$0.80/g'],
    [1000 / 3, '$333.3333/g'],
  ])('shows the unit price %d as %s', (price, expectedText) => {
    expect(formatter.formatUnitPrice(price, 'g')).toBe(expectedText);
  });

  it('keeps the decimals of a unit price in a currency without them', () => {
    const yenFormatter = createLocaleFormatter({ currencySymbol: '¥', currencyFractionDigits: 0 });
    expect(yenFormatter.formatUnitPrice(12.5, 'ml')).toBe('¥12.5/ml');
  });
});

describe('quantities', () => {
  it.each([
    [2, '2\u00a0g'],
    [0.02, '0.02\u00a0g'],
    [0.0001, '0.0001\u00a0g'],
    [1500, '1,500\u00a0g'],
  ])('shows %d as %s', (quantity, expectedText) => {
    expect(formatter.formatQuantity(quantity, 'g')).toBe(expectedText);
  });

  it.each([
    [0.3, '+0.3\u00a0g'],
    [-0.05, '−0.05\u00a0g'],
    [0, '0\u00a0g'],
  ])('shows a change of %d as %s', (delta, expectedText) => {
    expect(formatter.formatQuantityChange(delta, 'g')).toBe(expectedText);
  });

  it('shows the value of an input without grouping', () => {
    expect(germanFormatter.formatInputNumber(1234.5)).toBe('1234,5');
  });
});

describe('dates', () => {
  const date = new Date('2027-01-14T16:00:00+01:00');

  it('leaves out the current year', () => {
    expect(formatter.formatWeekdayDateTime(date, FIXTURE_NOW)).toBe('Thu 14 Jan, 16:00');
  });

  it('shows any other year', () => {
    expect(formatter.formatDate(date, new Date('2028-06-01'))).toBe('14 Jan 2027');
  });

  it("follows the phone's 12-hour clock", () => {
    expect(createLocaleFormatter({ uses24HourClock: false }).formatTime(date)).toBe('4:00 pm');
  });

  it('spells out the long form', () => {
    expect(formatter.formatLongDate(FIXTURE_NOW)).toBe('Monday 11 January');
  });
});

it('uses the singular for a count of 1 only', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'day'))).toEqual([
    '0 days',
    '1 day',
    '2 days',
  ]);
});
