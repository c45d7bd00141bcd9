import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Text} from '../../../components/ui';
import {getAuthoredText} from '../../../content/authoredText';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';
import {CardFooter} from '../content/CardFooter';
import {ContentHeader} from '../content/ContentHeader';
import {ChallengeButton} from './ChallengeButton';
import {useDailyChallenge} from './useDailyChallenge';

export function ChallengeCard(): ReactElement {
  const {t, language} = useLocale();
  const {title, dailyChallenge} = useDailyChallenge();
  const {challenge, isDone} = dailyChallenge;
  return (
    <Card style={styles.card}>
      <ContentHeader entry={challenge} label={title} />
      <Text variant="heading">{getAuthoredText(challenge, language)}</Text>
      <CardFooter note={t(isDone ? 'grow.challenge.doneHint' : 'grow.challenge.pendingHint')}>
        <ChallengeButton dailyChallenge={dailyChallenge} />
      </CardFooter>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
});
