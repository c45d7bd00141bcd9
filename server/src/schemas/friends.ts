import {Type, type Static} from 'typebox';
import {allowNull, CalendarDate, createReference, Instant, Uuid} from './common.js';
import {Achievement, Prayer} from './messages.js';

const SharedAchievement = Type.Object(
  {body: Type.String(), achievement: allowNull(createReference(Achievement)), createdAt: Instant},
  {$id: 'SharedAchievement'},
);

const SentNudge = Type.Object(
  {prayer: createReference(Prayer), date: CalendarDate, createdAt: Instant},
  {$id: 'SentNudge'},
);

export const Friend = Type.Object(
  {
    userId: Uuid,
    displayName: Type.String(),
    streak: allowNull(Type.Integer(), {
      description: 'In days. Null when hidden, or not refreshed for two days.',
    }),
    lastAchievement: allowNull(createReference(SharedAchievement), {
      description: 'The latest achievement that this friend sent to the caller.',
    }),
    recentNudges: Type.Array(createReference(SentNudge), {
      description:
        "The caller's nudges to this friend, dated yesterday (UTC) or later, in any order.",
    }),
  },
  {$id: 'Friend'},
);
export type Friend = Static<typeof Friend>;

export const FriendList = Type.Object(
  {friends: Type.Array(createReference(Friend), {description: 'Oldest profile first.'})},
  {$id: 'FriendList'},
);

export const AddFriendRequest = Type.Object(
  {inviteCode: Type.String({description: 'Letter case, spaces and dashes are ignored.'})},
  {$id: 'AddFriendRequest'},
);

export const FRIEND_SCHEMAS = [SharedAchievement, SentNudge, Friend, FriendList, AddFriendRequest];
