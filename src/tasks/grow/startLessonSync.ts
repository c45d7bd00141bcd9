import {countQualifyingDays} from '../../domain/grow/qualifyingDays';
import {hasLockedLessons, unlockLessons} from '../../domain/grow/lessonPath';
import type {Unsubscribe} from '../../services/subscription';
import {subscribeToInputs} from '../../store/derivedStore';
import type {AppContext} from '../appContext';
import {getTrackerHistory} from '../tracker/getTrackerHistory';

/** Safe on a partly loaded history: that can only undercount, and unlocking never reverses. */
function syncLessons(context: AppContext): void {
  const {lessonProgress, challengeCompletions} = context.stores;
  const history = getTrackerHistory(context);
  lessonProgress.updateData(progress =>
    history && hasLockedLessons(progress)
      ? unlockLessons(progress, countQualifyingDays(history, challengeCompletions.getData()))
      : progress,
  );
}

/** Stores each lesson as unlocked as soon as the logs and challenges earn it. */
export function startLessonSync(context: AppContext): Unsubscribe {
  const {prayerLogs, tracking, challengeCompletions, lessonProgress} = context.stores;
  syncLessons(context);
  return subscribeToInputs(
    [prayerLogs, tracking, challengeCompletions, lessonProgress],
    () => [
      prayerLogs.getState().logsByMonth,
      tracking.getData(),
      challengeCompletions.getData(),
      lessonProgress.getState().status,
    ],
    () => syncLessons(context),
  );
}
