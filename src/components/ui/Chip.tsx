import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme';
import {Badge} from './Badge';
import type {ButtonAction} from './Button';
import {useControlAppearance} from './controlVariants';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps extends ButtonAction {
  isSelected: boolean;
  badgeCount?: number;
}

/** One option of a single choice. */
export function Chip({label, onPress, isSelected, badgeCount = 0}: ChipProps): ReactElement {
  const {contentColor, containerStyle} = useControlAppearance(isSelected ? 'primary' : 'outlined');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      onPress={() => onPress()}
      style={styles.touchTarget}>
      <View style={[styles.pill, containerStyle, isSelected && styles.borderlessPill]}>
        <Text variant="small" font="medium" color={contentColor} maxScale={1.6}>
          {label}
        </Text>
        {badgeCount > 0 && <Badge label={String(badgeCount)} variant="accent" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center'},
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  borderlessPill: {paddingHorizontal: 15},
});
