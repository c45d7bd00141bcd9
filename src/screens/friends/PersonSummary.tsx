import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/ui';
import {isolateText} from '../../domain/community/isolateText';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useIsNarrowWindow} from '../../hooks/useIsNarrowWindow';
import {SPACING} from '../../theme';
import {Avatar} from './Avatar';

const COMPACT_AVATAR_SIZE = 34;

interface PersonSummaryProps {
  name: string;
  /** Shown after the name. */
  badge: ReactNode;
  /** The lines below the name. */
  children: ReactNode;
}

export function PersonSummary({name, badge, children}: PersonSummaryProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isCompact = useIsNarrowWindow();
  return (
    <View style={styles.summary}>
      {!isLargeText && <Avatar name={name} size={isCompact ? COMPACT_AVATAR_SIZE : undefined} />}
      <View style={styles.textColumn}>
        <View style={styles.nameLine}>
          <Text font="bold" style={styles.name}>
            {isolateText(name)}
          </Text>
          {badge}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  textColumn: {flex: 1},
  nameLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm},
  name: {maxWidth: '100%'},
});
