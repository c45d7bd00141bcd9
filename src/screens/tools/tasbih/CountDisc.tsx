import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';
import {Artwork} from '../../../components/artwork/Artwork';
import {buildStarPath} from '../../../components/artwork/starGeometry';
import {GradientFill, Text} from '../../../components/ui';
import {ARTWORK_COLORS, RADIUS} from '../../../theme';

// Ratios are relative to the ring's size.
const DISC_DIAMETER_RATIO = 0.765;
const COUNT_SIZE_RATIO = 0.27;
/** A count with more digits shrinks in proportion. */
const FULL_SIZE_DIGIT_COUNT = 3;
const STAR_PATH = buildStarPath(45);

const DiscBackground = memo(function DiscBackground({size}: {size: number}): ReactElement {
  return (
    <>
      <GradientFill />
      <Artwork width={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Path
          d={STAR_PATH}
          fill="none"
          stroke={ARTWORK_COLORS.line}
          strokeOpacity={0.13}
          strokeWidth={0.45}
        />
      </Artwork>
    </>
  );
});

interface CountDiscProps {
  ringSize: number;
  count: number;
  heading?: string;
  caption?: string;
}

export function CountDisc({ringSize, count, heading, caption}: CountDiscProps): ReactElement {
  const size = ringSize * DISC_DIAMETER_RATIO;
  const countScale = Math.min(1, FULL_SIZE_DIGIT_COUNT / String(count).length);
  return (
    <View style={[styles.disc, {width: size, height: size}]}>
      <DiscBackground size={size} />
      <Text
        variant="small"
        font="medium"
        color="onHeroAccent"
        maxScale={1.2}
        style={styles.heading}>
        {heading}
      </Text>
      <Text
        variant="display"
        color="onHero"
        size={ringSize * COUNT_SIZE_RATIO * countScale}
        maxScale={1}>
        {count}
      </Text>
      <Text color="onHeroMuted" maxScale={1.2} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  heading: {position: 'absolute', top: '22%'},
  caption: {position: 'absolute', top: '66%'},
});
