import type {Friend} from '../../../domain/community/friend';
import {findNudgeTime} from '../../../domain/community/sentNudges';
import type {PrayerSlot} from '../../../domain/prayerSlot';
import {useMembership} from '../useMembership';

export function useNudgeTime(friend: Friend, slot: PrayerSlot): Date | null {
  return findNudgeTime(useMembership()?.sentNudges ?? [], friend.userId, slot);
}
