import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipScroller} from '../../components/ChipScroller';
import {ListRow, Stepper} from '../../components/ui';
import {MAX_ALERT_OFFSET_MIN} from '../../domain/alerts/alertSettings';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';

const PRESET_OFFSETS_MIN = [-20, -10, 0, 10, 20];
/** Keeps the sign before the digits in Arabic. */
const LEFT_TO_RIGHT_MARK = '\u200E';

interface AlertOffsetPickerProps {
  offsetMin: number;
  onChange: (offsetMin: number) => void;
}

function formatSignedNumber(value: number): string {
  return `${LEFT_TO_RIGHT_MARK}${value > 0 ? '+' : ''}${value}`;
}

export function AlertOffsetPicker({offsetMin, onChange}: AlertOffsetPickerProps): ReactElement {
  const {t} = useLocale();
  return (
    <View>
      <ListRow
        title={t('alerts.sheet.offset')}
        subtitle={t('alerts.sheet.offsetNote')}
        trailing={
          <Stepper
            label={t('alerts.sheet.offsetLabel')}
            value={offsetMin}
            limit={MAX_ALERT_OFFSET_MIN}
            onChange={onChange}
          />
        }
      />
      <View style={styles.presets}>
        <ChipScroller
          label={t('alerts.sheet.offset')}
          options={PRESET_OFFSETS_MIN.map(presetMin => ({
            value: presetMin,
            label: presetMin === 0 ? t('alerts.sheet.onTime') : formatSignedNumber(presetMin),
          }))}
          value={offsetMin}
          onChange={onChange}
          rowStyle={styles.presetRow}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  presets: {marginHorizontal: -SPACING.xl},
  presetRow: {justifyContent: 'space-evenly', gap: SPACING.xs, paddingHorizontal: SPACING.sm},
});
