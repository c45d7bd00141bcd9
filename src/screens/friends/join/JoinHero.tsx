import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Lantern} from '../../../components/artwork/Lantern';
import {HeroCard, Text} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';

export function JoinHero(): ReactElement {
  const {t} = useLocale();
  return (
    <HeroCard pattern="center" patternSize={340} style={styles.hero}>
      <View style={styles.lanterns}>
        <Lantern height={68} />
        <Lantern height={96} />
        <Lantern height={68} />
      </View>
      <Text role="heading" variant="headline" color="onHero" isCentered>
        {t('friends.join.title')}
      </Text>
      <Text variant="small" color="onHeroMuted" isCentered>
        {t('friends.join.message')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: {paddingTop: SPACING.md, paddingBottom: SPACING.lg},
  lanterns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
  },
});
