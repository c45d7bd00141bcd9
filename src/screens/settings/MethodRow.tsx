import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {RadioRow} from '../../components/ui';
import {getMethodParameters, type CalculationMethod} from '../../domain/prayerTimes';
import {useLocale} from '../../hooks/useLocale';
import {IshaIntervalSwitch} from './IshaIntervalSwitch';
import {useCalculation} from './useCalculation';

function describeIsha(method: CalculationMethod, t: TFunction): string {
  const {isha} = getMethodParameters(method);
  if (isha.kind === 'angle') {
    return t('settings.method.ishaAngle', {angle: isha.angleDeg});
  }
  const {intervalMin, ramadanIntervalMin} = isha;
  return intervalMin === ramadanIntervalMin
    ? t('settings.method.ishaInterval', {intervalMin})
    : t('settings.method.ishaRamadanInterval', {intervalMin, ramadanIntervalMin});
}

function describeMethod(method: CalculationMethod, t: TFunction): string {
  const {fajrAngleDeg, maghribAngleDeg, hasSeasonalTwilight} = getMethodParameters(method);
  return [
    t('settings.method.fajrAngle', {angle: fajrAngleDeg}),
    maghribAngleDeg && t('settings.method.maghribAngle', {angle: maghribAngleDeg}),
    describeIsha(method, t),
    hasSeasonalTwilight && t('settings.method.seasonal'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function MethodRow({method}: {method: CalculationMethod}): ReactElement {
  const {t} = useLocale();
  const {calculation, changeCalculation} = useCalculation();
  const isSelected = method === calculation.method;
  return (
    <>
      <RadioRow
        title={t(`settings.method.names.${method}`)}
        subtitle={describeMethod(method, t)}
        isSelected={isSelected}
        onPress={() => changeCalculation({method})}
      />
      {isSelected && method === 'UmmAlQura' && <IshaIntervalSwitch />}
    </>
  );
}
