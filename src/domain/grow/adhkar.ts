import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {z} from 'zod';
import {ADHKAR_SET_NAMES, type Dua} from '../../content/types';
import {compareSlots, prayerSlotSchema, type PrayerSlot} from '../prayerSlot';

/** A session this recent outlives its prayer or day, so that a reading in progress never resets. */
const IDLE_TIMEOUT_MIN = 5;

const adhkarPositionSchema = z.object({
  /** Equals the length of the set once it is finished. */
  duaIndex: z.int().nonnegative(),
  /** Recitations of the dua at `duaIndex` so far. */
  recitationCount: z.int().nonnegative(),
});
export type AdhkarPosition = z.infer<typeof adhkarPositionSchema>;

export const adhkarSessionSchema = z.object({
  id: z.enum(ADHKAR_SET_NAMES),
  position: adhkarPositionSchema,
  /** Epoch milliseconds. */
  updatedAt: z.number(),
  /** The current prayer at `updatedAt`. */
  slot: prayerSlotSchema,
});
export type AdhkarSession = z.infer<typeof adhkarSessionSchema>;

export function getStartPosition(duaIndex = 0): AdhkarPosition {
  return {duaIndex, recitationCount: 0};
}

function isSessionCurrent(
  {id, slot, updatedAt}: AdhkarSession,
  currentSlot: PrayerSlot,
  now: Date,
): boolean {
  if (Math.abs(differenceInMinutes(now, updatedAt)) < IDLE_TIMEOUT_MIN) {
    return true;
  }
  return id === 'afterPrayer'
    ? compareSlots(slot, currentSlot) === 0
    : slot.date === currentSlot.date;
}

/** The after-prayer set restarts with each prayer, and the other sets with each tracking day. */
export function getResumePosition(
  session: AdhkarSession | undefined,
  currentSlot: PrayerSlot,
  now: Date,
): AdhkarPosition {
  return session && isSessionCurrent(session, currentSlot, now)
    ? session.position
    : getStartPosition();
}

/** Returns the position after one more recitation of `dua`, the dua at `position`. */
export function advancePosition(
  position: AdhkarPosition,
  dua: Pick<Dua, 'repeatCount'>,
): AdhkarPosition {
  const recitationCount = position.recitationCount + 1;
  return recitationCount < dua.repeatCount
    ? {...position, recitationCount}
    : getStartPosition(position.duaIndex + 1);
}
