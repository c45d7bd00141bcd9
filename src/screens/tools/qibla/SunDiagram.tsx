import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Circle, Line, Path} from 'react-native-svg';
import {Artwork} from '../../../components/artwork/Artwork';
import {Icon} from '../../../components/ui';
import {useColors} from '../../../theme';
import {toCartesian} from './dial/dialGeometry';
import {KaabaMarker} from './KaabaMarker';

const WIDTH = 96;
const HEIGHT = 112;
const VIEW_BOX = `${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`;
const DISC_RADIUS = 33;
const SUN_RADIUS = 46;

function getOffsetStyle(angleDeg: number, radius: number): ViewStyle {
  const {x, y} = toCartesian(angleDeg, radius);
  return {position: 'absolute', transform: [{translateX: x}, {translateY: y}]};
}

/** A view from above: the user at the center, the sun ahead, and the Kaaba `turnDeg` clockwise of it. */
export function SunDiagram({turnDeg}: {turnDeg: number}): ReactElement {
  const colors = useColors();
  const {x, y} = toCartesian(turnDeg, DISC_RADIUS);
  const sweepFlag = turnDeg > 0 ? 1 : 0;
  const sectorPath = `M0,0V${-DISC_RADIUS}A${DISC_RADIUS},${DISC_RADIUS} 0 0 ${sweepFlag} ${x.toFixed(2)},${y.toFixed(2)}Z`;
  return (
    <View style={styles.diagram}>
      <Artwork width={WIDTH} height={HEIGHT} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle r={DISC_RADIUS} fill={colors.primaryTint} />
        <Path d={sectorPath} fill={colors.accent} fillOpacity={0.55} />
        <Line
          y2={-DISC_RADIUS}
          stroke={colors.accentText}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
        <Line x2={x} y2={y} stroke={colors.primary} strokeWidth={2.5} />
        <Circle r={4.5} fill={colors.primary} />
      </Artwork>
      <View style={getOffsetStyle(0, SUN_RADIUS)}>
        <Icon name="white-balance-sunny" color="accentText" />
      </View>
      <View style={getOffsetStyle(turnDeg, DISC_RADIUS)}>
        <KaabaMarker size={28} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center'},
});
