import {loadCheckIns} from '../../content/loaders';
import {findContent} from '../../content/lookup';
import type {Dua, Feeling, LocalizedText, Verse} from '../../content/types';
import {toEpochDay, type IsoDate} from '../calendarDate';
import {getCyclicEntry} from '../getCyclicEntry';

interface CheckInResponse {
  passage: Verse | Dua;
  step: LocalizedText;
}

/** The response changes with `date`. `offset` counts the user's requests for another one. */
export function selectCheckInResponse(
  feeling: Feeling,
  date: IsoDate,
  offset: number,
): CheckInResponse {
  const {contentId, step} = getCyclicEntry(loadCheckIns()[feeling], toEpochDay(date) + offset);
  const passage = findContent(contentId);
  if (passage?.kind !== 'verse' && passage?.kind !== 'dua') {
    throw new Error(`Check-in contentId ${contentId} is neither a verse nor a dua`);
  }
  return {passage, step};
}
