import type {ReactElement} from 'react';
import {ListSection} from '../../components/ui';
import {convertToHijriDate, MAX_HIJRI_OFFSET_DAYS} from '../../domain/hijri';
import {useLocale} from '../../hooks/useLocale';
import {StepperRow} from './StepperRow';
import {useCalculation} from './useCalculation';

export function CalendarSection(): ReactElement {
  const {t, formatHijriDate} = useLocale();
  const {calculation, changeCalculation, today} = useCalculation();
  return (
    <ListSection title={t('settings.calendar')} footnote={t('settings.hijri.footnote')}>
      <StepperRow
        title={t('settings.hijri.title')}
        subtitle={formatHijriDate(convertToHijriDate(today, calculation.hijriOffset))}
        value={calculation.hijriOffset}
        limit={MAX_HIJRI_OFFSET_DAYS}
        onChange={hijriOffset => changeCalculation({hijriOffset})}
      />
    </ListSection>
  );
}
