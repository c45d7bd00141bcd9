import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Divider, Icon, Text, type IconName} from '../../components/ui';
import {SIZE, SPACING} from '../../theme';

interface TrackerCardProps {
  title: string;
  /** A pager or legend at the end of the title's row. */
  accessory: ReactNode;
  note?: {icon: IconName; text: string};
  children: ReactNode;
}

export function TrackerCard({title, accessory, note, children}: TrackerCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
      {note && (
        <View style={styles.footer}>
          <Divider />
          <View style={styles.note}>
            <Icon name={note.icon} size={20} color="primary" />
            <Text variant="small" style={styles.noteText}>
              {note.text}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  footer: {gap: SPACING.md, marginTop: SPACING.sm},
  note: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  noteText: {flex: 1},
});
