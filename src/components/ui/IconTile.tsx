import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../theme';
import {useControlAppearance, type ControlVariant} from './controlVariants';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  variant?: ControlVariant;
  size?: number;
}

export function IconTile({icon, variant = 'tonal', size = 44}: IconTileProps): ReactElement {
  const {contentColor, containerStyle} = useControlAppearance(variant);
  return (
    <View style={[styles.tile, containerStyle, {width: size, height: size}]}>
      <Icon name={icon} size={size / 2} color={contentColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.row},
});
