import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconButton, Screen, TabHeader} from '../../components/ui';
import {selectDailyContent} from '../../domain/grow/dailyContent';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {AdhkarCard} from './adhkar/AdhkarCard';
import {ChallengeCard} from './challenge/ChallengeCard';
import {RamadanProgressCard} from './challenge/RamadanProgressCard';
import {ContentCard} from './content/ContentCard';
import {PassageHero} from './content/PassageHero';
import {LearnCard} from './learn/LearnCard';

/** Has no `StorageGate`: bundled content stays readable when a stored document is not. */
export function GrowScreen(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {verse, hadith, dua, reminder} = selectDailyContent(usePrayerCalendar().getDate(useNow()));
  const savedButton = (
    <IconButton
      icon="bookmark-multiple-outline"
      label={t('grow.saved.title')}
      onPress={() => navigation.navigate('Saved')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Grow')}
          subtitle={t('grow.subtitle')}
          action={savedButton}
        />
      }>
      <PassageHero entry={verse} label={t('grow.verseOfTheDay')} />
      <ContentCard entry={hadith} />
      <LearnCard />
      <AdhkarCard />
      <ChallengeCard />
      <RamadanProgressCard />
      <ContentCard entry={dua} />
      <ContentCard entry={reminder} />
    </Screen>
  );
}
