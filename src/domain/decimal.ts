import Big from 'big.js';

export function sumDecimals(values: readonly Big.BigSource[]): Big {
  return values.reduce<Big>((total, value) => total.plus(value), new Big(0));
}

export function roundHalfUp(value: Big.BigSource, decimalCount: number): number {
  return new Big(value).round(decimalCount, Big.roundHalfUp).toNumber();
}
