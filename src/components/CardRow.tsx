import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Divider} from './ui';
import {useIsLargeText} from '../hooks/useFontScale';
import {createThemedStyles, RADIUS, SPACING} from '../theme';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Together the rows look like a single card. */
export function CardRow({isFirst, isLast, children}: CardRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <View style={[styles.content, !isLargeText && styles.row]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: SPACING.lg,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  last: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
  content: {gap: SPACING.sm, paddingVertical: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center'},
}));
