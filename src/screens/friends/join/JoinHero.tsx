import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Lantern} from '../../../components/artwork/Lantern';
import {HeroCard, Text} from '../../../components/ui';
import {useIsTallWindow} from '../../../hooks/useIsTallWindow';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';

const SIDE_LANTERN_SCALE = 0.7;

export function JoinHero({action}: {action: 'join' | 'resume'}): ReactElement {
  const {t} = useLocale();
  const isFullPage = action === 'resume';
  const lanternHeight = useIsTallWindow() && isFullPage ? 168 : 96;
  return (
    <HeroCard
      pattern="center"
      patternSize={420}
      style={[styles.hero, isFullPage && styles.fullPageHero]}>
      <View style={styles.lanterns}>
        <Lantern height={lanternHeight * SIDE_LANTERN_SCALE} />
        <Lantern height={lanternHeight} />
        <Lantern height={lanternHeight * SIDE_LANTERN_SCALE} />
      </View>
      <Text role="heading" variant="headline" color="onHero" isCentered>
        {t(`friends.${action}.title`)}
      </Text>
      <Text variant="small" color="onHeroMuted" isCentered>
        {t(`friends.${action}.message`)}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: {paddingTop: SPACING.md, paddingBottom: SPACING.lg},
  fullPageHero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxxl,
  },
  lanterns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
  },
});
