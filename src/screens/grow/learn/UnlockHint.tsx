import {useMemo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Text} from '../../../components/ui';
import {countQualifyingDays} from '../../../domain/grow/qualifyingDays';
import {countDaysUntilUnlock, type LessonStep} from '../../../domain/grow/lessonPath';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {useTrackerHistory} from '../../../hooks/useTrackerHistory';

/** Says what opens the locked `step`. */
export function UnlockHint({step}: {step: LessonStep}): ReactElement {
  const {t} = useLocale();
  const history = useTrackerHistory();
  const completions = useStore(useAppContext().stores.challengeCompletions, state => state.data);
  const qualifyingDayCount = useMemo(
    () => countQualifyingDays(history, completions),
    [history, completions],
  );
  return (
    <Text variant="small" color="textMuted">
      {t('grow.learn.opensAfter', {count: countDaysUntilUnlock(step, qualifyingDayCount)})}
    </Text>
  );
}
