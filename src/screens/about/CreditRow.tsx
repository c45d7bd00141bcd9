import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/ui';
import {SPACING} from '../../theme';

interface CreditRowProps {
  title: string;
  source: string;
  terms: string;
  direction?: 'ltr';
}

export function CreditRow({title, source, terms, direction}: CreditRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text direction={direction} font="medium">
        {title}
      </Text>
      <Text direction={direction} variant="small" color="textMuted" selectable>
        {source}
      </Text>
      <Text direction={direction} variant="caption" font="bold" color="primary">
        {terms}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingVertical: SPACING.md},
});
