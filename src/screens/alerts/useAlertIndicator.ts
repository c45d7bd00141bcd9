import type {IconName} from '../../components/ui';
import {getEffectiveMode} from '../../domain/alerts/alertMode';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {MODE_ICONS} from './modeIcons';
import {useAlertSettings} from './useAlertSettings';
import {useIsMutedByPause} from './useIsMutedByPause';

/** Returns the icon and the screen reader's words for the alert mode on a prayer's row. */
export function useAlertIndicator(slot: PrayerSlot): {icon: IconName; label: string} {
  const {t} = useLocale();
  const [{prayers}] = useAlertSettings();
  const isMuted = useIsMutedByPause(slot);
  const mode = getEffectiveMode(slot, prayers[slot.prayer], usePrayerCalendar().hijriOffset);
  return isMuted && mode !== 'off'
    ? {icon: 'bell-sleep-outline', label: t('alerts.indicator.muted')}
    : {icon: MODE_ICONS[mode], label: t(`alerts.indicator.${mode}`)};
}
