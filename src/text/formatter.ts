import Big from 'big.js';
import { lightFormat } from 'date-fns/lightFormat';

import type { Currency } from '@/domain/ledger';
import { LIMITS } from '@/domain/limits';
import type { Unit } from '@/domain/schema';

import type { DeviceLocale } from './locale';

// prettier-ignore
const MONTH_NAMES = ['January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October', 'November', 'December'];
// prettier-ignore
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const MINUS_SIGN = '−';

export interface Formatter {
  currencySymbol: string;
  decimalSeparator: string;
  /** Grouped, with up to 4 decimals and no trailing zeros. */
  formatNumber(value: Big.BigSource): string;
  /** As `formatNumber` without grouping, for the text of an input. */
  formatInputNumber(value: Big.BigSource): string;
  /** `87`, `0.50`: an amount for the text of an input. */
  formatInputMoney(amount: number): string;
  /** `$87`, `$90.32`. Shows up to 4 decimals, so it never hides a part of a typed price. */
  formatMoney(amount: number): string;
  /** A formatter for a column of `amounts`, which shows decimals on all of them or on none. */
  createColumnFormatter(amounts: readonly number[]): (amount: number) => string;
  /** `0.5 g`, with a no-break space. */
  formatQuantity(quantity: number, unit: Unit): string;
  /** `+0.3 g`, `−0.05 g` */
  formatQuantityChange(delta: number, unit: Unit): string;
  /** `$80/g` */
  formatUnitPrice(price: number, unit: Unit): string;
  /** `16:00` or `4:00 pm` */
  formatTime(date: Date): string;
  /** `14 Jan`, with the year unless it is the year of `now`. */
  formatDate(date: Date, now?: Date): string;
  /** `14 Jan, 16:00` */
  formatDateTime(date: Date, now?: Date): string;
  /** `Thu 14 Jan, 16:00` */
  formatWeekdayDateTime(date: Date, now?: Date): string;
  /** `Monday 11 January` */
  formatLongDate(date: Date): string;
}

/** `1 day`, `2 days` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** The app's text is English, so only separators and the clock follow the phone's locale. */
export function createFormatter(locale: DeviceLocale, currency: Currency): Formatter {
  const { decimalSeparator, groupingSeparator, uses24HourClock } = locale;
  const { currencySymbol, currencyFractionDigits } = currency;
  // A symbol that ends in a cased letter, such as CHF or zł, would run into the digits.
  const lastCharacter = currencySymbol.slice(-1);
  const endsInLetter = lastCharacter.toLowerCase() !== lastCharacter.toUpperCase();
  const moneyPrefix = endsInLetter ? `${currencySymbol}\u00a0` : currencySymbol;

  function formatDigits(value: Big.BigSource, minimumDecimals: number, grouping: string): string {
    const rounded = new Big(value).abs().round(LIMITS.quantityDecimals, Big.roundHalfUp);
    const [integer = '', fraction = ''] = rounded.toFixed().split('.');
    const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, grouping);
    const decimals = fraction.padEnd(minimumDecimals, '0');
    return decimals === '' ? groupedInteger : groupedInteger + decimalSeparator + decimals;
  }

  function formatNumber(value: Big.BigSource): string {
    return (new Big(value).lt(0) ? MINUS_SIGN : '') + formatDigits(value, 0, groupingSeparator);
  }

  function createColumnFormatter(amounts: readonly number[]): (amount: number) => string {
    const decimalCount = amounts.every(Number.isInteger) ? 0 : currencyFractionDigits;
    return (amount) =>
      (amount < 0 ? MINUS_SIGN : '') +
      moneyPrefix +
      formatDigits(amount, decimalCount, groupingSeparator);
  }

  function formatMoney(amount: number): string {
    return createColumnFormatter([amount])(amount);
  }

  function formatQuantity(quantity: number, unit: Unit): string {
    return `${formatNumber(quantity)}\u00a0${unit}`;
  }

  function formatTime(date: Date): string {
    return lightFormat(date, uses24HourClock ? 'HH:mm' : 'h:mm aaa');
  }

  function formatDate(date: Date, now = new Date()): string {
    const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]?.slice(0, 3)}`;
    const year = date.getFullYear();
    return year === now.getFullYear() ? dayAndMonth : `${dayAndMonth} ${year}`;
  }

  function formatDateTime(date: Date, now?: Date): string {
    return `${formatDate(date, now)}, ${formatTime(date)}`;
  }

  return {
    currencySymbol,
    decimalSeparator,
    formatNumber,
    formatInputNumber: (value) => formatDigits(value, 0, ''),
    formatInputMoney: (amount) =>
      formatDigits(amount, Number.isInteger(amount) ? 0 : currencyFractionDigits, ''),
    formatMoney,
    createColumnFormatter,
    formatQuantity,
    formatQuantityChange: (delta, unit) => (delta > 0 ? '+' : '') + formatQuantity(delta, unit),
    formatUnitPrice: (price, unit) => `${formatMoney(price)}/${unit}`,
    formatTime,
    formatDate,
    formatDateTime,
    formatWeekdayDateTime: (date, now) =>
      `${WEEKDAY_NAMES[date.getDay()]?.slice(0, 3)} ${formatDateTime(date, now)}`,
    formatLongDate: (date) =>
      `${WEEKDAY_NAMES[date.getDay()]} ${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`,
  };
}
