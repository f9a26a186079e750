import type { Appearance } from '@/domain/schema';
import type { DeviceLocale } from '@/text/locale';

export interface Device {
  appVersion: string;
  getLocale(): DeviceLocale;
  createId(): string;
  openSystemSettings(): Promise<void>;
  /** Makes system UI (keyboard, pickers, share sheet) follow the app's appearance setting. */
  setAppearance(appearance: Appearance): void;
}

export interface TrackingPrompt {
  /** Waits until the app is active. `undetermined` means that the system showed nothing. */
  requestPermission(): Promise<'answered' | 'undetermined'>;
}
