import {useMemo} from 'react';
import {useStore} from 'zustand';
import {selectDailyChallenge, type DailyChallenge} from '../../../domain/grow/challenges';
import {isFastExcused} from '../../../domain/grow/isFastExcused';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {usePrayerCalendar} from '../../../hooks/useSettings';
import {useTrackerHistory} from '../../../hooks/useTrackerHistory';

/** The one source of the challenge on Today and on Grow. */
export function useDailyChallenge(): {title: string; dailyChallenge: DailyChallenge} {
  const {t} = useLocale();
  const {hijriOffset} = usePrayerCalendar();
  const history = useTrackerHistory();
  const completions = useStore(useAppContext().stores.challengeCompletions, state => state.data);
  const {date} = history.currentSlot;
  const isPaused = isFastExcused(history);
  const dailyChallenge = useMemo(
    () => selectDailyChallenge({date, hijriOffset, isPaused, completions}),
    [date, hijriOffset, isPaused, completions],
  );
  return {
    title: t(dailyChallenge.isRamadan ? 'grow.challenge.ramadanTitle' : 'grow.challenge.title'),
    dailyChallenge,
  };
}
