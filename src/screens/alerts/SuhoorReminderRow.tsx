import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, SwitchRow} from '../../components/ui';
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
        <View role="radiogroup" aria-label={t('alerts.suhoor.title')} style={styles.options}>
          {LEAD_OPTIONS_MIN.map(minutes => (
            <Chip
              key={minutes}
              label={t('alerts.suhoor.lead', {minutes})}
              isSelected={minutes === suhoorLeadMin}
              onPress={() => changeSettings({suhoorLeadMin: minutes})}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
