import {useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useLocale} from '../hooks/useLocale';
import {SPACING} from '../theme';
import {Chip, LeftToRight} from './ui';

interface ChipScrollerProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  rowStyle?: StyleProp<ViewStyle>;
  /** A control that scrolls with the chips, before the first. */
  leading?: ReactNode;
}

/** A single choice in one scrolling row, which keeps the selected chip in view. */
export function ChipScroller<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  rowStyle,
  leading,
}: ChipScrollerProps<Value>): ReactElement {
  const {direction} = useLocale();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipCentersX, setChipCentersX] = useState<Partial<Record<Value, number>>>({});
  const [hasUserSelected, setHasUserSelected] = useState(false);
  const isAnimated = hasUserSelected && !isMotionReduced;
  const offsetX = Math.max(0, (chipCentersX[value] ?? 0) - viewportWidth / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({x: offsetX, animated: isAnimated});
  }, [offsetX, isAnimated]);

  function recordChipCenter(chipValue: Value, {x, width}: LayoutRectangle): void {
    setChipCentersX(centers => ({...centers, [chipValue]: x + width / 2}));
  }

  function selectChip(chipValue: Value): void {
    setHasUserSelected(true);
    onChange(chipValue);
  }

  // Platforms disagree on a mirrored scroll view's origin, so only its row is reversed.
  return (
    <LeftToRight role="radiogroup" aria-label={label}>
      <ScrollView
        ref={scrollViewRef}
        key={options.length}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        contentContainerStyle={[styles.row, direction === 'rtl' && styles.reversedRow, rowStyle]}>
        {leading}
        {options.map(option => (
          <View
            key={option.value}
            onLayout={event => recordChipCenter(option.value, event.nativeEvent.layout)}>
            <Chip
              label={option.label}
              isSelected={option.value === value}
              onPress={() => selectChip(option.value)}
            />
          </View>
        ))}
      </ScrollView>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  reversedRow: {flexDirection: 'row-reverse'},
});
