import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Divider, Text} from '../../components/ui';
import {getAuthoredText} from '../../content/authoredText';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {ChallengeButton} from '../grow/challenge/ChallengeButton';
import {useDailyChallenge} from '../grow/challenge/useDailyChallenge';
import {CardLabel} from '../grow/content/CardLabel';
import {CheckInSheet} from './CheckInSheet';
import {GreetingButton} from './GreetingButton';

export function CompanionCard(): ReactElement {
  const [isCheckInOpen, setIsCheckInOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <GreetingButton onPress={() => setIsCheckInOpen(true)} />
      <Divider />
      <ChallengeRow />
      {isCheckInOpen && <CheckInSheet onClose={() => setIsCheckInOpen(false)} />}
    </Card>
  );
}

function ChallengeRow(): ReactElement {
  const {language} = useLocale();
  const {title, dailyChallenge} = useDailyChallenge();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.challenge, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.textColumn}>
        <CardLabel label={title} />
        <Text size={15}>{getAuthoredText(dailyChallenge.challenge, language)}</Text>
      </View>
      <ChallengeButton dailyChallenge={dailyChallenge} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 0},
  challenge: {gap: SPACING.sm, paddingVertical: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  textColumn: {flex: 1},
});
