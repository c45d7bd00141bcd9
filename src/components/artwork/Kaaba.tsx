import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {ARTWORK_COLORS} from '../../theme';
import {Artwork} from './Artwork';

export function Kaaba({size}: {size: number}): ReactElement {
  return (
    <Artwork width={size} viewBox="0 0 48 48">
      <Path d="M24 2L45 11L24 20L3 11Z" fill={ARTWORK_COLORS.kaabaTop} />
      <Path d="M3 11L24 20V46L3 37Z" fill={ARTWORK_COLORS.kaabaSide} />
      <Path d="M45 11L24 20V46L45 37Z" fill={ARTWORK_COLORS.kaabaFront} />
      <Path d="M3 16L24 25V29L3 20Z" fill={ARTWORK_COLORS.goldShade} />
      <Path d="M45 16L24 25V29L45 20Z" fill={ARTWORK_COLORS.goldLight} />
      <Path d="M33 30L39 27.4V37.6L33 40.2Z" fill={ARTWORK_COLORS.goldLight} />
    </Artwork>
  );
}
