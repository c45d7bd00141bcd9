import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Lantern} from '../../components/artwork/Lantern';
import {
  Banner,
  HeroCard,
  ListRow,
  ListSection,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {Credits} from './Credits';
import {RecordingCredits} from './RecordingCredits';

const PRIVACY_TOPICS = [
  {name: 'free', icon: 'hand-heart-outline'},
  {name: 'local', icon: 'cellphone-lock'},
  {name: 'friends', icon: 'account-group-outline'},
  {name: 'stream', icon: 'access-point'},
] as const;

export function AboutScreen(): ReactElement {
  const {t} = useLocale();
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <HeroCard pattern="center" patternSize={380} style={styles.hero}>
        <Lantern height={104} />
        <Text variant="title" color="onHero" isCentered>
          {t('common.appName')}
        </Text>
        <Text color="onHeroMuted" isCentered>
          {t('about.meaning')}
        </Text>
      </HeroCard>
      <ListSection title={t('about.privacy.title')}>
        {PRIVACY_TOPICS.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`about.privacy.${name}.title`)}
            subtitle={t(`about.privacy.${name}.message`)}
          />
        ))}
      </ListSection>
      <Banner
        icon="book-alert-outline"
        title={t('about.review.title')}
        message={t('about.review.message')}
      />
      <Credits />
      <RecordingCredits />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', paddingTop: SPACING.lg},
});
