import type {ReactElement} from 'react';
import Svg, {Circle, Ellipse, Path} from 'react-native-svg';
import {buildStarPath} from '../../components/artwork/starGeometry';
import {ARTWORK_COLORS} from '../../theme';

const STAR_PATH = buildStarPath(21);
const RIPPLE_RADII = [112, 76, 40];

/** A map pin under the sun's path. It scales to fit its parent. */
export function LocationArtwork(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-170 -184 340 232">
      <Path
        d="M-140 0A140 150 0 0 1 140 0"
        fill="none"
        stroke={ARTWORK_COLORS.line}
        strokeOpacity={0.45}
        strokeWidth={2}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
      <Circle cx={90} cy={-115} r={22} fill={ARTWORK_COLORS.glow} opacity={0.18} />
      <Circle cx={90} cy={-115} r={12} fill={ARTWORK_COLORS.glow} />
      {RIPPLE_RADII.map(radius => (
        <Ellipse
          key={radius}
          rx={radius}
          ry={radius / 4}
          fill={ARTWORK_COLORS.line}
          opacity={0.08}
        />
      ))}
      <Path
        d="M0 0C-14 -24 -42 -46 -42 -76A42 42 0 0 1 42 -76C42 -46 14 -24 0 0Z"
        fill={ARTWORK_COLORS.goldLight}
      />
      <Path d="M0 0V-118A42 42 0 0 1 42 -76C42 -46 14 -24 0 0Z" fill={ARTWORK_COLORS.gold} />
      <Path d={STAR_PATH} transform="translate(0 -76)" fill={ARTWORK_COLORS.unlitPane} />
    </Svg>
  );
}
