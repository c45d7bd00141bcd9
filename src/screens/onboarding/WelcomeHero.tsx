import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Lantern} from '../../components/artwork/Lantern';
import {StarPattern} from '../../components/artwork/StarPattern';
import {GradientFill, Text} from '../../components/ui';
import {useFontScale} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {RADIUS, SPACING} from '../../theme';

const MIN_LANTERN_HEIGHT = 96;
const MAX_LANTERN_HEIGHT = 232;
/** Height of the screen's text and controls at font scale 1; the lantern takes the remainder. */
const RESERVED_HEIGHT = 530;
const PATTERN_SIZE = 430;

export function WelcomeHero(): ReactElement {
  const {t, language} = useLocale();
  const insets = useSafeAreaInsets();
  const reservedHeight = RESERVED_HEIGHT * useFontScale();
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - reservedHeight;
  const lanternHeight = Math.min(MAX_LANTERN_HEIGHT, Math.max(MIN_LANTERN_HEIGHT, freeHeight));
  const hasCalligraphy = freeHeight >= MIN_LANTERN_HEIGHT;
  return (
    <View style={[styles.hero, {paddingTop: insets.top + SPACING.xxl}]}>
      <GradientFill />
      <View style={styles.artwork}>
        <View style={styles.pattern}>
          <StarPattern size={PATTERN_SIZE} />
        </View>
        <Lantern height={lanternHeight} />
      </View>
      {hasCalligraphy && (
        <Text
          aria-hidden
          variant="serif"
          size={48}
          maxScale={1}
          color="onHeroAccent"
          isCentered
          style={styles.arabicName}>
          {t('common.appName', {lng: 'ar'})}
        </Text>
      )}
      <Text role="heading" variant="display" size={34} color="onHero" isCentered>
        {t('common.appName', {lng: hasCalligraphy ? 'en' : language})}
      </Text>
      <Text color="onHeroMuted" isCentered>
        {t('onboarding.welcome.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  artwork: {alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.xs},
  pattern: {position: 'absolute', paddingTop: SPACING.xl},
  // The hamza rises above the line box, and phones clip text at the view's edge.
  arabicName: {paddingTop: SPACING.lg},
});
