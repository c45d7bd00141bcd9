import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {toRadians} from '../../domain/geography';
import {getMethodParameters, type CalculationMethod} from '../../domain/prayerTimes';
import {useLocale} from '../../hooks/useLocale';
import {ARTWORK_COLORS} from '../../theme';

// The origin is the observer on the horizon.
const RAY_LENGTH = 112;
const DAY_ARC_PATH = `M${-RAY_LENGTH} 0A${RAY_LENGTH} 48 0 0 1 ${RAY_LENGTH} 0`;
const MOSQUE_PATH =
  'M-24 0V-22L-22 -29L-20 -22V-9H-11C-18 -20 -6 -24 0 -31C6 -24 18 -20 11 -9H20V-22L22 -29L24 -22V0Z';
const CRESCENT_PATH = 'M107 23a11 11 0 1 0 10 16a9.5 9.5 0 0 1 -10 -16Z';

/** The sun below each horizon, at the angles of `method`. An Isha set by interval is a crescent. */
export function TwilightDiagram({method}: {method: CalculationMethod}): ReactElement {
  const endScaleX = useLocale().direction === 'rtl' ? -1 : 1;
  const {fajrAngleDeg, isha} = getMethodParameters(method);
  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox="-160 -52 320 108">
        <G fill="none" stroke={ARTWORK_COLORS.line} strokeOpacity={0.45} strokeLinecap="round">
          <Path d={DAY_ARC_PATH} strokeWidth={1.5} strokeDasharray="1 6" />
          <Path d="M-158 0H158" />
        </G>
        <Path d={MOSQUE_PATH} fill={ARTWORK_COLORS.line} fillOpacity={0.4} />
        <G transform={`scale(${-endScaleX} 1)`}>
          <SunBelowHorizon angleDeg={fajrAngleDeg} />
        </G>
        <G transform={`scale(${endScaleX} 1)`}>
          {isha.kind === 'angle' ? (
            <SunBelowHorizon angleDeg={isha.angleDeg} />
          ) : (
            <Path d={CRESCENT_PATH} fill={ARTWORK_COLORS.glow} />
          )}
        </G>
      </Svg>
    </View>
  );
}

function SunBelowHorizon({angleDeg}: {angleDeg: number}): ReactElement {
  const x = RAY_LENGTH * Math.cos(toRadians(angleDeg));
  const y = RAY_LENGTH * Math.sin(toRadians(angleDeg));
  return (
    <G fill={ARTWORK_COLORS.glow}>
      <Path d={`M0 0H${RAY_LENGTH}A${RAY_LENGTH} ${RAY_LENGTH} 0 0 1 ${x} ${y}Z`} opacity={0.16} />
      <Path d={`M0 0L${x} ${y}`} stroke={ARTWORK_COLORS.goldLight} strokeWidth={1.5} />
      <Circle cx={x} cy={y} r={16} opacity={0.2} />
      <Circle cx={x} cy={y} r={9} />
    </G>
  );
}

const styles = StyleSheet.create({
  diagram: {aspectRatio: 320 / 108},
});
