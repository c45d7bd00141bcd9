import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SIZE, type ColorName} from '../../theme';
import type {ButtonAction} from './Button';
import {useControlAppearance, type ControlVariant} from './controlVariants';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  variant?: ControlVariant;
  /** Overrides the variant's icon color. */
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const {contentColor, containerStyle} = useControlAppearance(variant);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.circle, containerStyle]}>
      <Icon name={icon} color={color ?? contentColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
