import type {DailyChallenge} from '../../domain/grow/challenges';
import type {AppContext} from '../appContext';

export function toggleChallenge(
  {services, stores}: AppContext,
  {date, challenge, isDone}: DailyChallenge,
): void {
  const isUpdated = stores.challengeCompletions.updateData(completions => {
    const otherCompletions = completions.filter(({id}) => id !== date);
    return isDone ? otherCompletions : [...otherCompletions, {id: date, contentId: challenge.id}];
  });
  if (isUpdated) {
    services.haptics.playPulse(isDone ? 'light' : 'success');
  }
}
