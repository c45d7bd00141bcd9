import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, G, Path} from 'react-native-svg';
import {Artwork} from '../../components/artwork/Artwork';
import {Text} from '../../components/ui';
import type {DayPeriod, NamedTime} from '../../domain/dayPeriod';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {ARTWORK_COLORS} from '../../theme';
import {createArc} from './arcGeometry';

const END_LABEL_WIDTH = 76;
const END_LABEL_HEIGHT = 50;
const MARKER_HALO_RADIUS = 17;
const CRESCENT_PATH = 'M1 -10A10 10 0 1 0 9.2 4A8.4 8.4 0 0 1 1 -10Z';

/** Position as a fraction of the canvas, and radius. */
const STARS = [
  [0.05, 0.1, 1.3],
  [0.03, 0.38, 1],
  [0.1, 0.27, 0.8],
  [0.17, 0.08, 1],
  [0.27, 0.05, 0.7],
  [0.7, 0.04, 0.8],
  [0.8, 0.12, 1.3],
  [0.88, 0.24, 0.8],
  [0.95, 0.13, 1],
  [0.97, 0.4, 1.2],
] as const;

interface SunArcProps {
  period: DayPeriod;
  width: number;
  height: number;
  /** Shown under the apex. */
  children: ReactNode;
}

/** Draws the progress from the last time to the next prayer. */
export function SunArc({period, width, height, children}: SunArcProps): ReactElement {
  const halfSpan = (width - END_LABEL_WIDTH) / 2;
  const arc = createArc({
    centerX: width / 2,
    halfSpan: useLocale().direction === 'rtl' ? -halfSpan : halfSpan,
    apexY: MARKER_HALO_RADIUS,
    baseY: height - END_LABEL_HEIGHT,
  });
  const start = arc.getPoint(0);
  const end = arc.getPoint(1);
  const marker = arc.getPoint(period.progress);

  return (
    <View style={[styles.container, {width, height}]}>
      <Artwork
        width={width}
        height={height}
        viewBox={`0 0 ${width} ${height}`}
        style={StyleSheet.absoluteFill}>
        {period.skyPhase === 'night' &&
          STARS.map(([x, y, radius]) => (
            <Circle
              key={x}
              cx={x * width}
              cy={y * height}
              r={radius}
              fill={ARTWORK_COLORS.line}
              opacity={0.6}
            />
          ))}
        <G fill="none" strokeLinecap="round">
          <Path
            d={arc.buildPath(1, period.progress)}
            stroke={ARTWORK_COLORS.line}
            strokeOpacity={0.4}
            strokeWidth={2}
            strokeDasharray="0.1 7"
          />
          <Path
            d={arc.buildPath(0, period.progress)}
            stroke={ARTWORK_COLORS.goldLight}
            strokeWidth={2.5}
          />
        </G>
        <Circle cx={start.x} cy={start.y} r={3.5} fill={ARTWORK_COLORS.goldLight} />
        <Circle cx={end.x} cy={end.y} r={3.5} fill={ARTWORK_COLORS.line} />
        <G transform={`translate(${marker.x} ${marker.y})`}>
          <Circle r={MARKER_HALO_RADIUS} fill={ARTWORK_COLORS.glow} opacity={0.18} />
          {period.isSunUp ? (
            <Circle r={10} fill={ARTWORK_COLORS.glow} />
          ) : (
            <Path d={CRESCENT_PATH} fill={ARTWORK_COLORS.flameLight} />
          )}
        </G>
      </Artwork>
      <EndLabel time={period.start} />
      {children}
      <EndLabel time={period.end} />
    </View>
  );
}

function EndLabel({time}: {time: NamedTime}): ReactElement {
  const {formatTime, formatTimeName} = useLocale();
  const calendar = usePrayerCalendar();
  return (
    <View accessible style={styles.endLabel}>
      <Text variant="caption" color="onHeroMuted" maxScale={1.15}>
        {formatTimeName(time.name, time.date)}
      </Text>
      <Text variant="caption" font="bold" color="onHero" maxScale={1.15}>
        {formatTime(time.instant, calendar)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: 3,
  },
  endLabel: {width: END_LABEL_WIDTH, alignItems: 'center'},
});
