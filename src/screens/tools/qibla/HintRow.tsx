import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/ui';
import {useIsLargeText} from '../../../hooks/useFontScale';
import {SPACING} from '../../../theme';

interface HintRowProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function HintRow({illustration, title, message}: HintRowProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {illustration}
      <View accessible style={!isStacked && styles.textColumn}>
        <Text font="bold" size={15}>
          {title}
        </Text>
        <Text variant="small" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  stack: {gap: SPACING.sm},
  textColumn: {flex: 1},
});
