import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Path} from 'react-native-svg';
import {Artwork} from '../../../components/artwork/Artwork';
import {buildStarPath} from '../../../components/artwork/starGeometry';
import {ARTWORK_COLORS} from '../../../theme';

const DIAMONDS_PATH = 'M-21 0l3 -3l3 3l-3 3ZM15 0l3 -3l3 3l-3 3Z';
const TAPERED_LINES_PATH = 'M-80 0L-27 -1V1ZM80 0L27 -1V1Z';
const DIVIDER_PATH = buildStarPath(9) + DIAMONDS_PATH + TAPERED_LINES_PATH;

export function StarDivider(): ReactElement {
  return (
    <Artwork width={160} height={20} viewBox="-80 -10 160 20" style={styles.divider}>
      <Path d={DIVIDER_PATH} fill={ARTWORK_COLORS.gold} />
    </Artwork>
  );
}

const styles = StyleSheet.create({
  divider: {alignSelf: 'center'},
});
