import {Type, type Static} from 'typebox';
import {allowNull, createReference, Instant, Uuid} from './common.js';
import {Achievement} from './messages.js';

const SharedAchievement = Type.Object(
  {body: Type.String(), achievement: allowNull(createReference(Achievement)), createdAt: Instant},
  {$id: 'SharedAchievement'},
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

export const FRIEND_SCHEMAS = [SharedAchievement, Friend, FriendList, AddFriendRequest];
