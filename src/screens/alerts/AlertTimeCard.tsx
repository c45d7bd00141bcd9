import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Text} from '../../components/ui';
import type {PrayerAlertSetting} from '../../domain/alerts/alertSettings';
import type {Prayer} from '../../domain/prayer';
import {useLocale} from '../../hooks/useLocale';
import type {GradientName} from '../../theme';
import {AlertHero, HeroTime} from './AlertHero';

const GRADIENT_BY_PRAYER: Record<Prayer, GradientName> = {
  fajr: 'dawn',
  dhuhr: 'day',
  asr: 'day',
  maghrib: 'sunset',
  isha: 'night',
};

interface AlertTimeCardProps {
  prayer: Prayer;
  setting: PrayerAlertSetting;
  alertTime: string;
}

function formatOffset(t: TFunction, offsetMin: number): string {
  if (offsetMin === 0) {
    return t('alerts.sheet.atStart');
  }
  const duration = t('alerts.minutes', {count: Math.abs(offsetMin)});
  return t(offsetMin < 0 ? 'alerts.sheet.before' : 'alerts.sheet.after', {duration});
}

/** The time that results from `setting`, under the sky of its prayer. */
export function AlertTimeCard({prayer, setting, alertTime}: AlertTimeCardProps): ReactElement {
  const {t} = useLocale();
  return (
    <AlertHero mode={setting.mode} gradient={GRADIENT_BY_PRAYER[prayer]}>
      {setting.mode === 'off' ? (
        <Text variant="title" color="onHero">
          {t('alerts.sheet.noAlert')}
        </Text>
      ) : (
        <HeroTime
          label={t('alerts.sheet.alertAt')}
          time={alertTime}
          detail={formatOffset(t, setting.offsetMin)}
        />
      )}
    </AlertHero>
  );
}
