import type {ReactElement} from 'react';
import {RadioRow} from '../../components/ui';
import type {AsrSchool} from '../../domain/prayerTimes';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {useCalculation} from './useCalculation';

export function AsrSchoolRow({asrSchool}: {asrSchool: AsrSchool}): ReactElement {
  const {t, formatTime} = useLocale();
  const {calculation, changeCalculation, previewTimes} = useCalculation();
  const time = formatTime(previewTimes({asrSchool}).asr, usePrayerCalendar());
  return (
    <RadioRow
      title={`${t(`settings.asr.${asrSchool}.name`)} · ${time}`}
      subtitle={t(`settings.asr.${asrSchool}.description`)}
      isSelected={asrSchool === calculation.asrSchool}
      onPress={() => changeCalculation({asrSchool})}
    />
  );
}
