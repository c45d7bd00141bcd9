import type {ReactElement} from 'react';
import {Text} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar} from '../../hooks/useSettings';

/** Today's Fajr and Isha, the times that depend most on the method and the high-latitude rule. */
export function TwilightSummary(): ReactElement {
  const {t, formatTime} = useLocale();
  const calendar = usePrayerCalendar();
  const {fajr, isha} = calendar.getTimes(calendar.getDate(useNow()));
  return (
    <Text aria-live="polite" font="bold" size={15} color="primary" maxScale={1.3} isCentered>
      {t('settings.twilightSummary', {
        fajr: formatTime(fajr, calendar),
        isha: formatTime(isha, calendar),
      })}
    </Text>
  );
}
