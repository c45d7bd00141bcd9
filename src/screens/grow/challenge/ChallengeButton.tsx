import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/ui';
import type {DailyChallenge} from '../../../domain/grow/challenges';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLoadStatus} from '../../../hooks/useLoadStatus';
import {useLocale} from '../../../hooks/useLocale';
import {toggleChallenge} from '../../../tasks/grow/toggleChallenge';

/** Marks the challenge as done. A second press undoes it. */
export function ChallengeButton({dailyChallenge}: {dailyChallenge: DailyChallenge}): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const isLoaded = useLoadStatus([context.stores.challengeCompletions]) === 'ready';
  const {isDone} = dailyChallenge;
  return (
    <Button
      label={t(isDone ? 'grow.challenge.completed' : 'common.done')}
      accessibilityLabel={t(isDone ? 'grow.challenge.undo' : 'grow.challenge.markDone')}
      icon={isDone ? 'check-bold' : undefined}
      variant={isDone ? 'primary' : 'tonal'}
      isCompact
      isDisabled={!isLoaded}
      onPress={() => toggleChallenge(context, dailyChallenge)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 60},
});
