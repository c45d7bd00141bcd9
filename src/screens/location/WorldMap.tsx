import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {listLargestCityPositions} from '../../domain/cities/largestCities';
import type {Coordinates} from '../../domain/geography';
import {ARTWORK_COLORS} from '../../theme';

/** Enough cities to outline the continents. */
const PLOTTED_CITY_COUNT = 6000;
const GRID_STEP_DEG = 3;
/** An equirectangular projection: x is the longitude and y the negated latitude, from 78° N. */
const VIEW_BOX = '-180 -78 360 138';
const ASPECT_RATIO = 360 / 138;

function snapToGrid(degrees: number): number {
  return Math.round(degrees / GRID_STEP_DEG) * GRID_STEP_DEG;
}

/** Returns a dot for each grid cell that holds a city. */
function buildCityDotsPath(): string {
  const dots = listLargestCityPositions(PLOTTED_CITY_COUNT).map(
    ({latitude, longitude}) => `M${snapToGrid(longitude)} ${snapToGrid(-latitude)}h0.01`,
  );
  return [...new Set(dots)].join('');
}

/** The world drawn as city lights, with crosshairs at `marker`. */
export function WorldMap({marker}: {marker: Coordinates | null}): ReactElement {
  const cityDotsPath = useMemo(() => buildCityDotsPath(), []);
  return (
    <View aria-hidden style={styles.map}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path
          d={cityDotsPath}
          stroke={ARTWORK_COLORS.goldLight}
          strokeOpacity={marker ? 0.5 : 0.9}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {marker && (
          <G transform={`translate(${marker.longitude} ${-marker.latitude})`}>
            <Path
              d="M-360 0H360M0 -180V180"
              stroke={ARTWORK_COLORS.line}
              strokeOpacity={0.5}
              strokeDasharray="2 3"
            />
            <Circle r={12} fill={ARTWORK_COLORS.line} opacity={0.22} />
            <Circle r={5} fill={ARTWORK_COLORS.line} />
          </G>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {aspectRatio: ASPECT_RATIO},
});
