import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';

interface SegmentedProgressProps {
  currentIndex: number;
  segmentCount: number;
}

export function SegmentedProgress({
  currentIndex,
  segmentCount,
}: SegmentedProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {Array.from({length: segmentCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < currentIndex && styles.completed,
            index === currentIndex && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {flexDirection: 'row', gap: 3, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  segment: {flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border},
  completed: {backgroundColor: colors.primary},
  current: {backgroundColor: colors.accent},
}));
