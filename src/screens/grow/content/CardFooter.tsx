import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider, Text} from '../../../components/ui';
import {SPACING} from '../../../theme';

/** The last row of a content card: a note and one action. */
export function CardFooter({note, children}: {note: string; children: ReactNode}): ReactElement {
  return (
    <View style={styles.footer}>
      <Divider />
      <View style={styles.row}>
        <Text variant="small" color="textMuted" style={styles.note}>
          {note}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.sm, marginTop: SPACING.sm, marginBottom: -SPACING.sm},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  note: {flexShrink: 1},
});
