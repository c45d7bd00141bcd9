import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, HeroCard, Text, Touchable} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {SIZE, SPACING} from '../../../theme';
import {KaabaRings} from './KaabaRings';
import {useMeccaStream} from './useMeccaStream';

const ARTWORK_WIDTH_RATIO = 0.42;

/** The card's touch target lies behind its button, since screen readers skip a nested control. */
export function MeccaLiveCard(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const width = Math.min(useWindowDimensions().width, SIZE.maxContentWidth);
  const {state, isActive, togglePlayback} = useMeccaStream();
  const summary = t(state === 'idle' ? 'meccaLive.subtitle' : `meccaLive.states.${state}.title`);

  function handleButtonPress(): void {
    togglePlayback();
    if (!isActive) {
      navigation.navigate('MeccaLive');
    }
  }

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`${t('meccaLive.title')}, ${summary}`}
        onPress={() => navigation.navigate('MeccaLive')}
        style={StyleSheet.absoluteFill}>
        <HeroCard gradient="night" pattern="none" style={styles.backdrop}>
          <KaabaRings width={width * ARTWORK_WIDTH_RATIO} />
        </HeroCard>
      </Touchable>
      <View aria-hidden style={styles.textColumn}>
        <Text variant="headline" size={22} color="onHero">
          {t('meccaLive.title')}
        </Text>
        <Text color={state === 'playing' ? 'onHeroAccent' : 'onHeroMuted'} maxScale={1.6}>
          {summary}
        </Text>
      </View>
      <Button
        variant="accent"
        isCompact
        icon={isActive ? 'stop' : 'play'}
        label={t(isActive ? 'meccaLive.stop' : 'meccaLive.listen')}
        isDisabled={state === 'offline'}
        onPress={handleButtonPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 176,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  backdrop: {flex: 1, alignItems: 'flex-end', justifyContent: 'center', padding: SPACING.sm},
  textColumn: {width: '52%', pointerEvents: 'none'},
});
