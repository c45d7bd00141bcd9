import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/ui';
import {useNumberFormat} from '../../../hooks/useNumberFormat';
import {SPACING, TEXT_VARIANTS} from '../../../theme';

/** Keeps a minus sign on the left of its digits in a right-to-left paragraph. */
const LEFT_TO_RIGHT_MINUS = '\u200E−';
/** Characters of an amount that fit one line on the smallest phone, at font scale 1. */
const MAX_LINE_LENGTH = 28;

interface AmountRowProps {
  label: string;
  amount: string;
  isTotal?: boolean;
}

export function AmountRow({label, amount, isTotal = false}: AmountRowProps): ReactElement {
  const {formatNumber} = useNumberFormat();
  const amountText = formatNumber(amount).replace('-', LEFT_TO_RIGHT_MINUS);
  const maxScale = Math.min(TEXT_VARIANTS.body.maxScale, MAX_LINE_LENGTH / amountText.length);
  return (
    <View accessible style={styles.row}>
      <Text
        font={isTotal ? 'bold' : 'regular'}
        color={isTotal ? 'text' : 'textMuted'}
        style={styles.text}>
        {label}
      </Text>
      <Text font={isTotal ? 'bold' : 'medium'} maxScale={maxScale} style={styles.text}>
        {amountText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: {flexShrink: 1},
});
