import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {Lantern} from '../../../components/artwork/Lantern';
import {Button, HeroCard, Text} from '../../../components/ui';
import type {AdhkarSetName} from '../../../content/types';
import {useFontScale} from '../../../hooks/useFontScale';
import {useLocale} from '../../../hooks/useLocale';
import {RADIUS, SPACING} from '../../../theme';
import {ADHKAR_APPEARANCE} from './adhkarAppearance';
import {StarDivider} from './StarDivider';

/** Relative to the window's height, divided by the font scale. */
const LANTERN_HEIGHT_RATIO = 0.28;

interface AdhkarFinishedViewProps {
  setName: AdhkarSetName;
  onRestart: () => void;
}

export function AdhkarFinishedView({setName, onRestart}: AdhkarFinishedViewProps): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const scaledHeight = useWindowDimensions().height / useFontScale();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <HeroCard
        gradient={ADHKAR_APPEARANCE[setName].gradient}
        pattern="center"
        patternSize={520}
        style={styles.hero}>
        <Lantern height={scaledHeight * LANTERN_HEIGHT_RATIO} />
        <Text role="heading" variant="title" color="onHero" maxScale={1.25} isCentered>
          {t('grow.adhkar.finishedTitle')}
        </Text>
        <StarDivider />
        <Text color="onHeroMuted" isCentered>
          {t(`grow.adhkar.finishedMessages.${setName}`)}
        </Text>
      </HeroCard>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      <Button label={t('grow.adhkar.restart')} variant="text" onPress={onRestart} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.lg,
    paddingHorizontal: SPACING.xxxl,
    borderRadius: RADIUS.sheet,
  },
});
