import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../theme';
import {useControlAppearance, type ControlVariant} from './controlVariants';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  variant?: ControlVariant;
}

export function Badge({label, variant = 'primary'}: BadgeProps): ReactElement {
  const {contentColor, containerStyle} = useControlAppearance(variant);
  return (
    <View style={[styles.badge, containerStyle]}>
      <Text variant="caption" font="medium" color={contentColor} maxScale={1.4} isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: RADIUS.pill,
  },
});
