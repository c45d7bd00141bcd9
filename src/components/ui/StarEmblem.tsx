import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, Path} from 'react-native-svg';
import {useColors} from '../../theme';
import {Artwork} from '../artwork/Artwork';
import {buildStarPath} from '../artwork/starGeometry';
import {Icon, type IconName} from './Icon';

const OUTLINE_PATH = buildStarPath(49);
const FILL_PATH = buildStarPath(43);

/** An icon inside the eight-pointed star: the default illustration of a state or step. */
export function StarEmblem({icon, size = 132}: {icon: IconName; size?: number}): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.emblem, {width: size, height: size}]}>
      <Artwork width={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Path
          d={OUTLINE_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={0.8}
          strokeLinejoin="round"
        />
        <Path d={FILL_PATH} fill={colors.primaryTint} />
        <Circle r={25} fill={colors.primary} />
      </Artwork>
      <Icon name={icon} size={Math.round(size * 0.27)} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {alignItems: 'center', justifyContent: 'center', alignSelf: 'center'},
});
