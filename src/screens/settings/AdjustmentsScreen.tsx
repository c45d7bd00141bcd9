import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {ReactElement} from 'react';
import {Button, ListSection, Screen, ScreenHeader, Text} from '../../components/ui';
import {PRAYERS, type Prayer} from '../../domain/prayer';
import {DEFAULT_CALCULATION_SETTINGS, MAX_ADJUSTMENT_MIN} from '../../domain/prayerTimes';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {showUndoSnackbar} from '../../tasks/showUndoSnackbar';
import {AlertHero} from '../alerts/AlertHero';
import {StepperRow} from './StepperRow';
import {useCalculation} from './useCalculation';

const NO_ADJUSTMENTS = {adjustmentsMin: DEFAULT_CALCULATION_SETTINGS.adjustmentsMin};

export function AdjustmentsScreen(): ReactElement {
  const {t, formatTime} = useLocale();
  const context = useAppContext();
  const calendar = usePrayerCalendar();
  const {calculation, changeCalculation, today, previewTimes} = useCalculation();
  const {adjustmentsMin} = calculation;
  const adjustedTimes = calendar.getTimes(today);
  const calculatedTimes = previewTimes(NO_ADJUSTMENTS);

  function describeTime(prayer: Prayer): string {
    const time = formatTime(adjustedTimes[prayer], calendar);
    if (adjustmentsMin[prayer] === 0) {
      return time;
    }
    const appliedMin = differenceInMinutes(adjustedTimes[prayer], calculatedTimes[prayer]);
    return appliedMin === adjustmentsMin[prayer]
      ? t('settings.adjustments.moved', {
          time,
          calculatedTime: formatTime(calculatedTimes[prayer], calendar),
        })
      : t('settings.adjustments.limited', {time});
  }

  function resetAdjustments(): void {
    changeCalculation(NO_ADJUSTMENTS);
    showUndoSnackbar(context, t('settings.adjustments.resetNotice'), () =>
      changeCalculation({adjustmentsMin}),
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.adjustments.title')} />}>
      <AlertHero mode="silent">
        <Text size={15} color="onHero">
          {t('settings.adjustments.explanation', {limit: MAX_ADJUSTMENT_MIN})}
        </Text>
      </AlertHero>
      <ListSection footnote={t('settings.adjustments.footnote')}>
        {PRAYERS.map(prayer => (
          <StepperRow
            key={prayer}
            title={t(`common.times.${prayer}`)}
            subtitle={describeTime(prayer)}
            value={adjustmentsMin[prayer]}
            limit={MAX_ADJUSTMENT_MIN}
            onChange={minutes =>
              changeCalculation({adjustmentsMin: {...adjustmentsMin, [prayer]: minutes}})
            }
          />
        ))}
      </ListSection>
      {PRAYERS.some(prayer => adjustmentsMin[prayer] !== 0) && (
        <Button
          variant="tonal"
          icon="restore"
          label={t('settings.adjustments.reset')}
          onPress={resetAdjustments}
        />
      )}
    </Screen>
  );
}
