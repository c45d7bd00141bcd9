import {z} from 'zod';
import {mapPrayers} from '../prayer';
import {ADHAN_SOUNDS} from './sounds';

export const ALERT_MODES = ['off', 'silent', 'beep', 'adhan'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

export const MAX_ALERT_OFFSET_MIN = 30;
const MAX_SUHOOR_LEAD_MIN = 120;

const prayerAlertSettingSchema = z.object({
  mode: z.enum(ALERT_MODES),
  /** Minutes from the prayer's start to its alert; negative is early. */
  offsetMin: z.int().min(-MAX_ALERT_OFFSET_MIN).max(MAX_ALERT_OFFSET_MIN),
});
export type PrayerAlertSetting = z.infer<typeof prayerAlertSettingSchema>;

export const alertSettingsSchema = z.object({
  prayers: z.object(mapPrayers(() => prayerAlertSettingSchema)),
  /** The user's choice, which this build may lack. See `resolveAdhanSound`. */
  adhanSound: z.enum(ADHAN_SOUNDS),
  usesFajrAdhan: z.boolean(),
  hasSuhoorReminder: z.boolean(),
  /** Minutes from the Suhoor reminder to the end of Suhoor. */
  suhoorLeadMin: z.int().min(1).max(MAX_SUHOOR_LEAD_MIN),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  prayers: mapPrayers(() => ({mode: 'adhan', offsetMin: 0})),
  adhanSound: 'makkah',
  usesFajrAdhan: true,
  hasSuhoorReminder: false,
  suhoorLeadMin: 45,
};
