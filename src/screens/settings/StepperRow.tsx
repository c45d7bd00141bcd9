import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListRow, Stepper} from '../../components/ui';
import {useIsLargeText} from '../../hooks/useFontScale';
import {SPACING} from '../../theme';

interface StepperRowProps {
  title: string;
  subtitle: string;
  value: number;
  limit: number;
  onChange: (value: number) => void;
}

export function StepperRow({title, subtitle, ...stepperProps}: StepperRowProps): ReactElement {
  const stepper = <Stepper label={title} {...stepperProps} />;
  if (!useIsLargeText()) {
    return <ListRow title={title} subtitle={subtitle} trailing={stepper} />;
  }
  return (
    <View style={styles.stackedRow}>
      <ListRow title={title} subtitle={subtitle} />
      {stepper}
    </View>
  );
}

const styles = StyleSheet.create({
  stackedRow: {paddingBottom: SPACING.md},
});
