export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** The six times of a day in chronological order. Sunrise is a time, not a prayer. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

export function mapPrayers<Value>(getValue: (prayer: Prayer) => Value): Record<Prayer, Value> {
  return {
    fajr: getValue('fajr'),
    dhuhr: getValue('dhuhr'),
    asr: getValue('asr'),
    maghrib: getValue('maghrib'),
    isha: getValue('isha'),
  };
}
