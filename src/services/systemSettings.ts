import type {Language} from '../domain/language';

export interface SystemPreferences {
  /** The supported language that best matches the device's language list. */
  language: Language;
  uses24HourClock: boolean;
  decimalSeparator: string;
  fontScale: number;
}

export interface SystemSettings {
  getPreferences: () => SystemPreferences;
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
}
