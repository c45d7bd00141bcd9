import {findTimeZoneOption} from '../../domain/cities';
import {formatUtcOffset} from '../../domain/location';
import {findUtcOffsetMin} from '../../domain/timeZone';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';

/** Returns a function that names a zone by its city and current offset, such as "Riyadh · UTC+3". */
export function useTimeZoneFormatter(): (timeZone: string) => string {
  const {language} = useLocale();
  const now = useNow();
  return timeZone => {
    const name = findTimeZoneOption(timeZone)?.cityName[language] ?? timeZone;
    const offsetMin = findUtcOffsetMin(timeZone, now);
    return offsetMin === null ? name : `${name} · ${formatUtcOffset(offsetMin)}`;
  };
}
