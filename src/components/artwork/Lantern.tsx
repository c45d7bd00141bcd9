import {useId, type ReactElement} from 'react';
import {Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop} from 'react-native-svg';
import {ARTWORK_COLORS} from '../../theme';
import {Artwork} from './Artwork';
import {buildStarPath} from './starGeometry';

const ASPECT_RATIO = 100 / 130;

const PANE_PATHS = [
  'M34 102L28.6 63Q28.4 58 30.5 55Q32.6 58 32.4 63L37.5 102Z',
  'M39.5 102L35.6 63Q35.4 58 39 55Q42.6 58 42.4 63L44.5 102Z',
  'M46.5 102L45.6 63Q45.4 58 50 55Q54.6 58 54.4 63L53.5 102Z',
  'M55.5 102L57.6 63Q57.4 58 61 55Q64.6 58 64.4 63L60.5 102Z',
  'M62.5 102L67.6 63Q67.4 58 69.5 55Q71.6 58 71.4 63L66 102Z',
];
const ENGRAVING_PATH = buildStarPath(4);

interface LanternProps {
  height: number;
  /** Number of lit panes, 0–5. */
  litPaneCount?: number;
}

export function Lantern({height, litPaneCount = PANE_PATHS.length}: LanternProps): ReactElement {
  const glowId = useId();
  const flameId = useId();
  return (
    <Artwork width={height * ASPECT_RATIO} height={height} viewBox="0 0 100 130">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset="0" stopColor={ARTWORK_COLORS.glow} stopOpacity={0.6} />
          <Stop offset="1" stopColor={ARTWORK_COLORS.glow} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={flameId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={ARTWORK_COLORS.flameLight} />
          <Stop offset="1" stopColor={ARTWORK_COLORS.flame} />
        </LinearGradient>
      </Defs>
      <Circle
        cx={50}
        cy={78}
        r={50}
        fill={`url(#${glowId})`}
        opacity={litPaneCount / PANE_PATHS.length}
      />
      <Circle
        cx={50}
        cy={11}
        r={5.5}
        fill="none"
        stroke={ARTWORK_COLORS.goldShade}
        strokeWidth={2.4}
      />
      <Path d="M50 16C52 27 70 28 70 46H30C30 28 48 27 50 16Z" fill={ARTWORK_COLORS.gold} />
      <Path d="M50 16C52 27 70 28 70 46H58C58 31 51 27 50 16Z" fill={ARTWORK_COLORS.goldShade} />
      <Path d={ENGRAVING_PATH} transform="translate(50 37)" fill={ARTWORK_COLORS.engraving} />
      <Path d="M24 50H76L69 106H31Z" fill={ARTWORK_COLORS.goldDark} />
      {PANE_PATHS.map((path, index) => (
        <Path
          key={path}
          d={path}
          fill={index < litPaneCount ? `url(#${flameId})` : ARTWORK_COLORS.unlitPane}
        />
      ))}
      <Rect x={21} y={45} width={58} height={6} rx={3} fill={ARTWORK_COLORS.goldLight} />
      <Rect x={28} y={104} width={44} height={5} rx={2.5} fill={ARTWORK_COLORS.goldLight} />
      <Path d="M38 109H62L68 119H32Z" fill={ARTWORK_COLORS.goldShade} />
      <Rect x={28} y={118} width={44} height={4} rx={2} fill={ARTWORK_COLORS.gold} />
    </Artwork>
  );
}
