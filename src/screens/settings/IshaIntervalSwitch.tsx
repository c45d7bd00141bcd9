import type {ReactElement} from 'react';
import {SwitchRow} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {useCalculation} from './useCalculation';

export function IshaIntervalSwitch(): ReactElement {
  const {t} = useLocale();
  const {calculation, changeCalculation} = useCalculation();
  return (
    <SwitchRow
      icon="weather-night"
      title={t('settings.method.keepInterval')}
      subtitle={t('settings.method.keepIntervalNote')}
      isOn={calculation.keepsIshaIntervalInRamadan}
      onChange={isOn => changeCalculation({keepsIshaIntervalInRamadan: isOn})}
    />
  );
}
