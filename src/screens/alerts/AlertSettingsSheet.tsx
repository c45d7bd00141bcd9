import {addMinutes} from 'date-fns/addMinutes';
import {useState, type ReactElement} from 'react';
import {StorageGate} from '../../components/StorageGate';
import {Banner, Button, Divider, Sheet, Text} from '../../components/ui';
import {isAdhanMisleadingInFast} from '../../domain/alerts/alertMode';
import type {AlertMode, PrayerAlertSetting} from '../../domain/alerts/alertSettings';
import {getEffectiveOffsetMin} from '../../domain/alerts/getEffectiveOffsetMin';
import {selectAdhan} from '../../domain/alerts/sounds';
import type {Prayer} from '../../domain/prayer';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {getSlotStart} from '../../domain/prayerTimeline';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {AlertModePicker} from './AlertModePicker';
import {AlertOffsetPicker} from './AlertOffsetPicker';
import {AlertTimeCard} from './AlertTimeCard';
import {useAlertSettings} from './useAlertSettings';
import {useAvailableSounds} from './useAvailableSounds';
import {useIsMutedByPause} from './useIsMutedByPause';

interface AlertSettingsSheetProps {
  /** The setting applies to `slot.prayer` on every date; `slot.date` supplies the times shown. */
  slot: PrayerSlot;
  onClose: () => void;
}

export function AlertSettingsSheet({slot, onClose}: AlertSettingsSheetProps): ReactElement {
  const {t, formatTime, formatTimeName} = useLocale();
  const {stores} = useAppContext();
  const calendar = usePrayerCalendar();
  const isMuted = useIsMutedByPause(slot);
  const [{prayers}, changeSettings] = useAlertSettings();
  const [edits, setEdits] = useState<Partial<PrayerAlertSetting>>({});
  const {prayer, date} = slot;
  const setting = {...prayers[prayer], ...edits};
  const start = getSlotStart(calendar, slot);
  const effectiveOffsetMin = getEffectiveOffsetMin(calendar, slot, setting.offsetMin);

  function saveSetting(): void {
    changeSettings({prayers: {...prayers, [prayer]: setting}});
    onClose();
  }

  return (
    <Sheet
      title={t('alerts.sheet.title', {prayer: t(`common.times.${prayer}`)})}
      subtitle={t('alerts.sheet.subtitle', {
        prayer: formatTimeName(prayer, date),
        time: formatTime(start, calendar),
      })}
      footer={<Button label={t('common.save')} onPress={saveSetting} />}
      onClose={onClose}>
      <StorageGate requiredStores={[stores.alertSettings]}>
        <AlertTimeCard
          prayer={prayer}
          setting={{...setting, offsetMin: effectiveOffsetMin}}
          alertTime={formatTime(addMinutes(start, effectiveOffsetMin), calendar)}
        />
        {isMuted && (
          <Banner tone="info" icon="bell-sleep-outline" message={t('alerts.sheet.muted')} />
        )}
        {isAdhanMisleadingInFast(prayer, setting) && (
          <Banner
            icon="moon-waning-crescent"
            message={t(`alerts.sheet.fastingNotes.${prayer === 'fajr' ? 'fajr' : 'maghrib'}`)}
          />
        )}
        <AlertModePicker
          selectedMode={setting.mode}
          onChange={mode => setEdits({...edits, mode})}
        />
        <ModeNote prayer={prayer} mode={setting.mode} />
        <Divider />
        <AlertOffsetPicker
          offsetMin={setting.offsetMin}
          onChange={offsetMin => setEdits({...edits, offsetMin})}
        />
      </StorageGate>
    </Sheet>
  );
}

function ModeNote({prayer, mode}: {prayer: Prayer; mode: AlertMode}): ReactElement {
  const {t} = useLocale();
  const [settings] = useAlertSettings();
  const availableSounds = useAvailableSounds();
  const sound = availableSounds
    ? t(`alerts.sounds.${selectAdhan(prayer, settings, availableSounds)}.name`)
    : '';
  return (
    <Text variant="small" color="textMuted" isCentered>
      {t(`alerts.sheet.modeNotes.${mode}`, {sound})}
    </Text>
  );
}
