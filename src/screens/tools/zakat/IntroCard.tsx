import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeroCard, Text} from '../../../components/ui';
import {useIsLargeText} from '../../../hooks/useFontScale';
import {SPACING} from '../../../theme';
import {ZakatEmblem} from './ZakatEmblem';

interface IntroCardProps {
  title: string;
  message: string;
}

/** Memoized, so a keystroke in the form does not render the artwork again. */
export const IntroCard = memo(function IntroCard({title, message}: IntroCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <HeroCard style={styles.card}>
      {!isLargeText && <ZakatEmblem size={76} haloColor="heroTint" />}
      <View style={styles.textColumn}>
        <Text variant="heading" color="onHero">
          {title}
        </Text>
        <Text variant="small" color="onHeroMuted">
          {message}
        </Text>
      </View>
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg},
  textColumn: {flex: 1, gap: SPACING.xs},
});
