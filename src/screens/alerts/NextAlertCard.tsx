import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Text} from '../../components/ui';
import {planAlerts} from '../../domain/alerts/planAlerts';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {AlertHero, HeroTime} from './AlertHero';
import {useAlertSettings} from './useAlertSettings';

export function NextAlertCard({isBlocked}: {isBlocked: boolean}): ReactElement {
  const {t, formatDate, formatTime, formatTimeName} = useLocale();
  const calendar = usePrayerCalendar();
  const now = useNow();
  const [settings] = useAlertSettings();
  const pauses = useStore(useAppContext().stores.tracking, state => state.data.pauses);
  const alert = planAlerts({calendar, settings, pauses, availableSounds: []}, now).find(
    ({kind, triggerMs}) => kind !== 'renewal' && triggerMs > now.getTime(),
  );
  if (!alert) {
    return (
      <AlertHero mode="off">
        <Text color="onHero">{t('alerts.check.noAlert')}</Text>
      </AlertHero>
    );
  }
  const instant = new Date(alert.triggerMs);
  const name =
    alert.kind === 'prayer'
      ? formatTimeName(alert.slot.prayer, alert.slot.date)
      : t('alerts.check.suhoor');
  const date = formatDate(calendar.getDate(instant), 'dayMonth');
  return (
    <AlertHero mode={isBlocked ? 'off' : 'adhan'}>
      <HeroTime
        label={t('alerts.check.nextAlert')}
        time={formatTime(instant, calendar)}
        detail={t('alerts.check.nextAlertDetail', {name, date})}
      />
    </AlertHero>
  );
}
