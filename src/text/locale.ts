import type { Currency } from '@/domain/ledger';

export interface DeviceLocale extends Currency {
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
}
