import type { Locale } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import { createDevice } from './device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: true }],
}));

const { getLocales } = jest.requireMock('expo-localization');

const device = createDevice();

function getDeviceLocale(overrides: Partial<Locale> = {}) {
  getLocales.mockReturnValue([
    {
      currencyCode: 'EUR',
      currencySymbol: '€',
      decimalSeparator: ',',
      digitGroupingSeparator: '\u202f',
      ...overrides,
    },
  ]);
  return device.getLocale();
}

describe('getLocale', () => {
  it("returns the phone's currency, separators and clock", () => {
    expect(getDeviceLocale()).toEqual({
      currencySymbol: '€',
      currencyFractionDigits: 2,
      decimalSeparator: ',',
      groupingSeparator: '\u202f',
      uses24HourClock: true,
    });
  });

  it.each([
    ['JPY', 0],
    ['KRW', 0],
    ['KWD', 2],
    [null, 2],
  ])('gives the currency %s %d fraction digits', (currencyCode, expectedDigits) => {
    expect(getDeviceLocale({ currencyCode }).currencyFractionDigits).toBe(expectedDigits);
  });

  it.each([
    ['XOF', 'F CFA', 'F CFA'],
    ['XOF', 'Franc CFA', 'XOF'],
    ['CVE', ' ', 'CVE'],
    ['XXX', '¤', '$'],
    [null, null, '$'],
  ])('shows the currency %s with the symbol %j as %s', (currencyCode, currencySymbol, expected) => {
    expect(getDeviceLocale({ currencyCode, currencySymbol }).currencySymbol).toBe(expected);
  });

  it('defaults to a grouping separator that differs from the decimal separator', () => {
    expect(getDeviceLocale({ digitGroupingSeparator: null }).groupingSeparator).toBe('.');
  });
});

it('reads the version from the app config', () => {
  expect(device.appVersion).toBe('2.3.4');
});

it('creates a different id on each call', () => {
  expect(device.createId()).not.toBe(device.createId());
});

it('rejects when the system settings cannot be opened', async () => {
  jest.spyOn(Linking, 'openSettings').mockRejectedValue(new Error('Unable to open'));
  await expect(device.openSystemSettings()).rejects.toThrow('Unable to open');
});

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('applies the appearance %s as the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  device.setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
