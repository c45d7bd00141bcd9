import type {ReactElement} from 'react';
import {SwitchRow} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';

interface MuteAlertsRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function MuteAlertsRow(switchProps: MuteAlertsRowProps): ReactElement {
  const {t} = useLocale();
  return (
    <SwitchRow
      icon="bell-sleep-outline"
      title={t('tracker.pause.muteAlerts')}
      subtitle={t('tracker.pause.muteAlertsHint')}
      {...switchProps}
    />
  );
}
