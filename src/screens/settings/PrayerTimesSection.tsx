import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ListRow, ListSection} from '../../components/ui';
import {PRAYERS} from '../../domain/prayer';
import {getMethodParameters} from '../../domain/prayerTimes';
import {useLocale} from '../../hooks/useLocale';
import {useSettings} from '../../hooks/useSettings';
import {AsrSchoolSheet} from './AsrSchoolSheet';
import {HighLatitudeSheet} from './HighLatitudeSheet';
import {IshaIntervalSwitch} from './IshaIntervalSwitch';

export function PrayerTimesSection(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {method, asrSchool, highLatRule, adjustmentsMin} = useSettings().calculation;
  const [openSheet, setOpenSheet] = useState<'asrSchool' | 'highLatitude' | null>(null);
  const adjustedCount = PRAYERS.filter(prayer => adjustmentsMin[prayer] !== 0).length;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListSection title={t('settings.prayerTimes')}>
        <ListRow
          icon="sun-angle-outline"
          title={t('settings.method.title')}
          subtitle={t(`settings.method.names.${method}`)}
          onPress={() => navigation.navigate('Method')}
        />
        {method === 'UmmAlQura' && <IshaIntervalSwitch />}
        <ListRow
          icon="weather-partly-cloudy"
          title={t('settings.asr.title')}
          subtitle={t(`settings.asr.${asrSchool}.name`)}
          onPress={() => setOpenSheet('asrSchool')}
        />
        <ListRow
          icon="earth"
          title={t('settings.highLatitude.title')}
          subtitle={
            getMethodParameters(method).hasSeasonalTwilight
              ? t('settings.highLatitude.seasonalSummary')
              : t(`settings.highLatitude.${highLatRule}.name`)
          }
          onPress={() => setOpenSheet('highLatitude')}
        />
        <ListRow
          icon="mosque-outline"
          title={t('settings.adjustments.title')}
          subtitle={
            adjustedCount === 0
              ? t('settings.adjustments.none')
              : t('settings.adjustments.summary', {count: adjustedCount})
          }
          onPress={() => navigation.navigate('Adjustments')}
        />
        <ListRow
          icon="calendar-month-outline"
          title={t('settings.timetable.title')}
          onPress={() => navigation.navigate('Timetable')}
        />
      </ListSection>
      {openSheet === 'asrSchool' && <AsrSchoolSheet onClose={closeSheet} />}
      {openSheet === 'highLatitude' && <HighLatitudeSheet onClose={closeSheet} />}
    </>
  );
}
