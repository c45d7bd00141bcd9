import {useId, type ReactElement} from 'react';
import {Circle, Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';
import {Artwork} from '../../../components/artwork/Artwork';
import {ARTWORK_COLORS} from '../../../theme';

const VIEW_WIDTH = 360;
const VIEW_HEIGHT = 210;

const STARS = [
  [22, 38, 1.1],
  [96, 22, 1.4],
  [128, 70, 0.9],
  [152, 14, 0.9],
  [168, 52, 1.2],
  [262, 16, 1],
  [270, 76, 1.3],
  [338, 52, 1.1],
  [204, 92, 0.8],
  [14, 98, 0.8],
];
const CRESCENT_PATH = 'M224 22a15 15 0 1 0 14 22a13 13 0 0 1 -14 -22Z';
const LEFT_MINARET_X = 56;
const RIGHT_MINARET_X = 304;
const DOME_CENTERS_X = [128, 180, 232];
const ARCH_COUNT = 11;
const ARCH_SPACING = 26;

/** Continues the roof line from left to right, over a minaret with two balconies. */
function buildMinaretOutline(centerX: number): string {
  return (
    `H${centerX - 8}v-32l-4 -5v-4h6v-28l-4 -4v-4h6v-14q-3 -7 3.4 -13l0.6 -11` +
    'l0.6 11q6.4 6 3.4 13v14h6v4l-4 4v28h6v4l-4 5v32'
  );
}

function buildDomeOutline(centerX: number): string {
  return `H${centerX - 17}c0 -12 11 -14 17 -20c6 6 17 8 17 20`;
}

const MOSQUE_PATH = [
  'M28 210V136',
  buildMinaretOutline(LEFT_MINARET_X),
  ...DOME_CENTERS_X.map(buildDomeOutline),
  buildMinaretOutline(RIGHT_MINARET_X),
  'H332V210Z',
].join('');
const ARCHES_PATH = Array.from(
  {length: ARCH_COUNT},
  (_, index) => `M${42 + index * ARCH_SPACING} 196v-36q0 -9 8 -14q8 5 8 14v36Z`,
).join('');
const LAMPS_PATH = [LEFT_MINARET_X, RIGHT_MINARET_X]
  .map(x => `M${x - 1.5} 48h3v8h-3Zm0 27h3v13h-3Zm0 37h3v13h-3Z`)
  .join('');

/** The night sky over the mosque's arcade, which fades out toward the bottom edge. */
export function HaramSkyline({width}: {width: number}): ReactElement {
  const fadeId = useId();
  return (
    <Artwork
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="120" x2="0" y2="200" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={ARTWORK_COLORS.flameLight} />
          <Stop offset="1" stopColor={ARTWORK_COLORS.flame} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G fill={ARTWORK_COLORS.flameLight} opacity={0.7}>
        {STARS.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} />
        ))}
      </G>
      <Path d={MOSQUE_PATH} fill={`url(#${fadeId})`} opacity={0.2} />
      <Path d={ARCHES_PATH} fill={`url(#${fadeId})`} opacity={0.6} />
      <Path d={CRESCENT_PATH + LAMPS_PATH} fill={ARTWORK_COLORS.glow} />
    </Artwork>
  );
}
