import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {ARTWORK_COLORS, useColors} from '../../../../theme';
import {DialLayer} from './DialLayer';

const DIMMED_OPACITY = 0.4;

interface NeedleProps {
  size: number;
  bearingDeg: number;
  isDimmed: boolean;
}

export function Needle({size, bearingDeg, isDimmed}: NeedleProps): ReactElement {
  const colors = useColors();
  return (
    <DialLayer size={size}>
      <G transform={`rotate(${bearingDeg})`} opacity={isDimmed ? DIMMED_OPACITY : 1}>
        <Path d="M-12,0L0,46L12,0Z" fill={colors.onHero} fillOpacity={0.3} />
        <Path d="M-12,0L0,-98L12,0Z" fill={ARTWORK_COLORS.gold} />
        <Path d="M-12,0L0,-98V0Z" fill={colors.onHeroAccent} />
      </G>
      <Circle r={9} fill={colors.onHero} />
      <Circle r={3.5} fill={ARTWORK_COLORS.unlitPane} />
    </DialLayer>
  );
}
