import type {ReactElement} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {ARTWORK_COLORS} from '../../theme';

const WAVE_RADII = [17, 26, 35];

const DOME_PATH = 'M17 98V91H20C8 76 26 68 38 57C50 68 68 76 56 91H59V98H73V116H3V98Z';
const TOWER_PATH =
  'M73 116L75 78L71 73V69H76V52L70 46V41H76V28H74C74 22 79 20 82 15' +
  'C85 20 90 22 90 28H88V41H94V46L88 52V69H93V73L89 78L91 116Z';
const WALL_PATH = 'M91 116V104H96C93 97 101 93 106 88C111 93 119 97 116 104H121V116Z';
const CRESCENT_PATH = 'M83 4A4.6 4.6 0 1 0 86.4 10A3.6 3.6 0 0 1 83 4Z';
const WINDOW_PATH =
  'M79 41V35Q79 32 82 30Q85 32 85 35V41ZM80 66V60Q80 58 82 56Q84 58 84 60V66Z' +
  'M33 116V108Q33 104 38 101Q43 104 43 108V116ZM17 112V108Q17 106 20 104Q23 106 23 108V112Z' +
  'M53 112V108Q53 106 56 104Q59 106 59 108V112Z';

/** Returns an arc on each side of the balcony, which is at (82, 36). */
function buildWavePath(radius: number): string {
  const offsetX = radius * Math.cos(Math.PI / 6);
  const top = 36 - radius / 2;
  return (
    `M${82 + offsetX} ${top}a${radius} ${radius} 0 0 1 0 ${radius}` +
    `M${82 - offsetX} ${top}a${radius} ${radius} 0 0 0 0 ${radius}`
  );
}

interface MinaretProps {
  isLit: boolean;
  waveCount: 0 | 1 | 3;
}

/** A mosque with sound waves around its minaret. It fits its parent and stands on the bottom edge. */
export function Minaret({isLit, waveCount}: MinaretProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 126 116" preserveAspectRatio="xMidYMax meet">
      <Path d={DOME_PATH + WALL_PATH} fill={ARTWORK_COLORS.line} fillOpacity={0.14} />
      <Path d={TOWER_PATH} fill={ARTWORK_COLORS.line} fillOpacity={0.26} />
      <Path d={CRESCENT_PATH} fill={ARTWORK_COLORS.goldLight} />
      <Path d={WINDOW_PATH} fill={ARTWORK_COLORS.glow} fillOpacity={isLit ? 1 : 0.2} />
      <G fill="none" stroke={ARTWORK_COLORS.goldLight} strokeWidth={2} strokeLinecap="round">
        {WAVE_RADII.slice(0, waveCount).map((radius, index) => (
          <Path key={radius} d={buildWavePath(radius)} strokeOpacity={1 - index * 0.3} />
        ))}
      </G>
    </Svg>
  );
}
