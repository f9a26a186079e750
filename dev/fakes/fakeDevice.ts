import type { Appearance } from '@/domain/schema';
import type { Device } from '@/services/device';
import type { DeviceLocale } from '@/text/locale';

import packageJson from '../../package.json';
import { createFakeId } from './createFakeId';

export const DEFAULT_LOCALE: DeviceLocale = {
  currencySymbol: '$',
  currencyFractionDigits: 2,
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: true,
};

export interface FakeDevice extends Device {
  getAppearance(): Appearance;
  getSystemSettingsOpenCount(): number;
}

export function createFakeDevice(localeOverrides: Partial<DeviceLocale> = {}): FakeDevice {
  const locale = { ...DEFAULT_LOCALE, ...localeOverrides };
  let appearance: Appearance = 'system';
  let systemSettingsOpenCount = 0;
  return {
    appVersion: packageJson.version,
    getLocale: () => locale,
    createId: createFakeId,
    async openSystemSettings() {
      systemSettingsOpenCount += 1;
    },
    setAppearance(newAppearance) {
      appearance = newAppearance;
    },
    getAppearance: () => appearance,
    getSystemSettingsOpenCount: () => systemSettingsOpenCount,
  };
}
