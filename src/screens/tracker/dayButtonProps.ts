import {shallow} from 'zustand/vanilla/shallow';
import type {IsoDate} from '../../domain/calendarDate';
import type {TrackedDay} from '../../domain/tracker/trackedDays';

/** The props of one day in the weekly grid, the chart or the calendar. */
export interface DayButtonProps {
  day: TrackedDay;
  isHighlighted: boolean;
  onPress: (date: IsoDate) => void;
}

/** Compares `day` by value, so that a new log renders only its own day again. */
export function areDayPropsEqual(previous: DayButtonProps, next: DayButtonProps): boolean {
  return (
    shallow({...previous, day: previous.day.date}, {...next, day: next.day.date}) &&
    shallow(previous.day.statuses, next.day.statuses)
  );
}
