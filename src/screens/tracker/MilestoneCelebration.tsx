import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {Lantern} from '../../components/artwork/Lantern';
import {Button, HeroCard, Text} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {DURATION_MS, SPACING} from '../../theme';
import {useCelebration} from './useCelebration';

export function MilestoneCelebration(): ReactElement | null {
  const {t} = useLocale();
  const {stores} = useAppContext();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const celebration = useCelebration();
  if (!celebration) {
    return null;
  }
  return (
    <Animated.View entering={FadeIn.duration(DURATION_MS.medium)}>
      <HeroCard gradient="night" style={styles.card}>
        {!isLargeText && <Lantern height={104} />}
        <View aria-live="polite" collapsable={false} style={styles.textColumn}>
          <Text role="heading" variant="heading" color="onHeroAccent">
            {t('tracker.celebration.title', {count: celebration.milestone})}
          </Text>
          <Text variant="small" color="onHeroMuted">
            {t('tracker.celebration.message')}
          </Text>
          <View style={styles.actions}>
            <Button
              label={t('common.share')}
              accessibilityLabel={t('tracker.celebration.share')}
              icon="share-variant-outline"
              variant="accent"
              isCompact
              onPress={() => navigation.navigate('ShareCard')}
            />
            <Button
              isCompact
              variant="onHero"
              label={t('common.close')}
              onPress={() =>
                stores.celebration.updateData(() => ({...celebration, isDismissed: true}))
              }
            />
          </View>
        </View>
      </HeroCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg},
  textColumn: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: SPACING.xs},
});
