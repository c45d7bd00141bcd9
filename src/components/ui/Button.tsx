import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS, SIZE, SPACING, useColors} from '../../theme';
import {useControlAppearance, type ControlVariant} from './controlVariants';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ControlVariant;
  icon?: IconName;
  /** Draws a 36-point pill inside the 44-point touch target. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {contentColor, containerStyle} = useControlAppearance(variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.touchTarget, style]}>
      <View style={[styles.pill, isCompact && styles.compactPill, containerStyle]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
        {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 22} color={contentColor} />}
        <Text
          variant={isCompact ? 'small' : 'body'}
          font="bold"
          color={contentColor}
          isCentered
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center'},
  pill: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  compactPill: {minHeight: 36, gap: 6, paddingHorizontal: 14},
  label: {flexShrink: 1},
});
