import type {ReactElement} from 'react';
import {Pressable, StyleSheet, useWindowDimensions} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {getRoundProgress} from '../../../domain/tasbih/counter';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {countTap} from '../../../tasks/tools/tasbihCounter';
import {DURATION_MS} from '../../../theme';
import {BeadRing} from './BeadRing';
import {CountDisc} from './CountDisc';
import {useCounterValue} from './useTasbih';

const MAX_WINDOW_WIDTH_RATIO = 0.86;
const MAX_WINDOW_HEIGHT_RATIO = 0.38;
const PRESSED_SCALE = 0.96;

export function TapTarget(): ReactElement {
  const context = useAppContext();
  const {t} = useLocale();
  const {width, height} = useWindowDimensions();
  const count = useCounterValue(counter => counter.count);
  const target = useCounterValue(counter => counter.target);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  const size = Math.round(
    Math.min(width * MAX_WINDOW_WIDTH_RATIO, height * MAX_WINDOW_HEIGHT_RATIO),
  );
  const {roundNumber, countInRound, isRoundComplete} = getRoundProgress({count, target});
  const progress = t('tasbih.progress', {value: countInRound, target});
  const {heading, caption} =
    roundNumber > 1
      ? {heading: t('tasbih.round', {round: roundNumber}), caption: progress}
      : {
          heading: isRoundComplete ? t('tasbih.complete') : '',
          caption: t('tasbih.ofTarget', {target}),
        };

  function animateScale(value: number): void {
    scale.set(withTiming(value, {duration: DURATION_MS.short}));
  }

  return (
    <Pressable
      role="button"
      android_disableSound
      aria-label={[t('tasbih.countAction'), progress, heading].filter(Boolean).join(', ')}
      onPress={() => countTap(context)}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={styles.target}>
      <BeadRing size={size} count={count} target={target}>
        <Animated.View style={scaleStyle}>
          <CountDisc ringSize={size} count={count} heading={heading} caption={caption} />
        </Animated.View>
      </BeadRing>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {alignItems: 'center'},
});
