import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeroCard, Text} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';
import {KaabaMarker} from './KaabaMarker';

export function AtKaabaView(): ReactElement {
  const {t} = useLocale();
  return (
    <HeroCard pattern="center" patternSize={640} style={styles.hero}>
      <KaabaMarker size={132} />
      <View style={styles.textColumn}>
        <Text role="heading" variant="title" color="onHero" isCentered>
          {t('qibla.atKaaba.title')}
        </Text>
        <Text color="onHeroMuted" isCentered>
          {t('qibla.atKaaba.message')}
        </Text>
      </View>
      <Text font="medium" color="onHeroAccent" isCentered>
        {t('qibla.hint.aligned')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl},
  textColumn: {alignSelf: 'stretch', gap: SPACING.xs},
});
