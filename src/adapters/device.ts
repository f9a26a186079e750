import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales, type Locale } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import { LIMITS } from '@/domain/limits';
import type { Device } from '@/services/device';
import type { DeviceLocale } from '@/text/locale';

/** The ISO 4217 currencies that have no minor unit. */
const ZERO_DECIMAL_CURRENCY_CODES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
/** ISO 4217's "no currency", reported for a region such as Europe or Latin America. */
const NO_CURRENCY_CODE = 'XXX';
const DEFAULT_CURRENCY_SYMBOL = '$';

function getCurrencySymbol({ currencyCode, currencySymbol }: Locale): string {
  if (!currencyCode || currencyCode === NO_CURRENCY_CODE) return DEFAULT_CURRENCY_SYMBOL;
  const symbol = currencySymbol?.trim();
  return symbol && [...symbol].length <= LIMITS.currencySymbolLength ? symbol : currencyCode;
}

function getLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const decimalSeparator = locale.decimalSeparator ?? '.';
  return {
    currencySymbol: getCurrencySymbol(locale),
    currencyFractionDigits: ZERO_DECIMAL_CURRENCY_CODES.has(locale.currencyCode ?? '') ? 0 : 2,
    decimalSeparator,
    groupingSeparator: locale.digitGroupingSeparator ?? (decimalSeparator === ',' ? '.' : ','),
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}

export function createDevice(): Device {
  return {
    appVersion: Constants.expoConfig?.version ?? 'Unknown',
    getLocale,
    createId: () => randomUUID(),
    openSystemSettings: () => Linking.openSettings(),
    setAppearance(appearance) {
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    },
  };
}
