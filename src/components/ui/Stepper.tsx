import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../hooks/useLocale';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  /** The value ranges from `-limit` to `limit`. */
  limit: number;
  onChange: (value: number) => void;
}

/** Adjusts a signed whole number, such as an offset in minutes or days. */
export function Stepper({label, value, limit, onChange}: StepperProps): ReactElement {
  const {t} = useLocale();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        variant="tonal"
        label={t('common.decrease', {label})}
        isDisabled={value <= -limit}
        onPress={() => onChange(value - 1)}
      />
      <Text
        aria-live="polite"
        variant="heading"
        direction="ltr"
        maxScale={1.4}
        isCentered
        style={styles.value}>
        {value > 0 ? `+${value}` : value}
      </Text>
      <IconButton
        icon="plus"
        variant="tonal"
        label={t('common.increase', {label})}
        isDisabled={value >= limit}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: 48},
});
