import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {ARTWORK_COLORS} from '../../theme';
import {Artwork} from './Artwork';
import {buildStarPath, listStarVertices} from './starGeometry';

const VIEW_SIZE = 200;
const OUTER_RADIUS = 99;
const INNER_RADIUS = 58;

const INNER_VERTICES = listStarVertices(INNER_RADIUS);
/** Joins each tip of the inner star to the two nearest notches of the outer star. */
const LATTICE_VERTICES = listStarVertices(OUTER_RADIUS).map((vertex, index) =>
  index % 2 === 0 ? INNER_VERTICES[index] : vertex,
);
const PATTERN_PATH = `${buildStarPath(OUTER_RADIUS)}${buildStarPath(INNER_RADIUS)}M${LATTICE_VERTICES.join('L')}Z`;

/** The faint line pattern on gradient surfaces. */
export function StarPattern({size}: {size: number}): ReactElement {
  return (
    <Artwork width={size} viewBox="-100 -100 200 200">
      <Path
        d={PATTERN_PATH}
        fill="none"
        stroke={ARTWORK_COLORS.line}
        strokeOpacity={0.1}
        strokeWidth={VIEW_SIZE / size}
      />
    </Artwork>
  );
}
