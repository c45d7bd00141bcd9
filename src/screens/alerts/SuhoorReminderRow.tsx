import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipScroller} from '../../components/ChipScroller';
import {SwitchRow} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {useAlertSettings} from './useAlertSettings';

const LEAD_OPTIONS_MIN = [30, 45, 60, 90];

export function SuhoorReminderRow(): ReactElement {
  const {t} = useLocale();
  const [{hasSuhoorReminder, suhoorLeadMin}, changeSettings] = useAlertSettings();
  const duration = t('alerts.minutes', {count: suhoorLeadMin});
  return (
    <>
      <SwitchRow
        icon="moon-waning-crescent"
        title={t('alerts.suhoor.title')}
        subtitle={hasSuhoorReminder ? t('alerts.suhoor.on', {duration}) : t('alerts.suhoor.off')}
        isOn={hasSuhoorReminder}
        onChange={isOn => changeSettings({hasSuhoorReminder: isOn})}
      />
      {hasSuhoorReminder && (
        <View style={styles.options}>
          <ChipScroller
            label={t('alerts.suhoor.title')}
            options={LEAD_OPTIONS_MIN.map(minutes => ({
              value: minutes,
              label: t('alerts.suhoor.lead', {minutes}),
            }))}
            value={suhoorLeadMin}
            onChange={minutes => changeSettings({suhoorLeadMin: minutes})}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: {marginHorizontal: -SPACING.lg, paddingBottom: SPACING.sm},
});
