import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {HeroCard, Icon, Text, Touchable} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {RADIUS, SPACING, type GradientName} from '../../../theme';
import {ProgressRing} from '../ProgressRing';

const RING_TO_WINDOW_HEIGHT_RATIO = 0.11;
const MAX_RING_SIZE = 100;

interface AdhkarCounterProps {
  count: number;
  target: number;
  gradient: GradientName;
  onPress: () => void;
}

/** Spans the screen's width, so that either thumb reaches it without looking. */
export function AdhkarCounter({
  count,
  target,
  gradient,
  onPress,
}: AdhkarCounterProps): ReactElement {
  const {t} = useLocale();
  const windowHeight = useWindowDimensions().height;
  const ringSize = Math.min(MAX_RING_SIZE, Math.round(windowHeight * RING_TO_WINDOW_HEIGHT_RATIO));
  return (
    <Touchable
      aria-label={`${t('grow.adhkar.tapToCount')}, ${t('grow.fraction', {value: count, total: target})}`}
      aria-live="polite"
      onPress={onPress}>
      <HeroCard gradient={gradient} patternSize={200} style={styles.counter}>
        <ProgressRing progress={count / target} size={ringSize}>
          {count < target ? (
            <Text variant="title" color="onHero" maxScale={1.1} isCentered>
              {count}
            </Text>
          ) : (
            <Icon name="check-bold" size={32} color="onHeroAccent" />
          )}
        </ProgressRing>
        <View style={styles.textColumn}>
          <Text variant="headline" color="onHero" maxScale={1.3}>
            {t('grow.dua.repeat', {count: target})}
          </Text>
          <Text variant="small" color="onHeroMuted" maxScale={1.3}>
            {t('grow.adhkar.tapToCount')}
          </Text>
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  textColumn: {flex: 1},
});
