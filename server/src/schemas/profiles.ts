import {Type, type Static} from 'typebox';
import {MAX_NAME_LENGTH, MIN_NAME_LENGTH} from '../domain/limits.js';
import {allowNull, Instant, Uuid} from './common.js';

const DisplayName = Type.String({
  description: `${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} code points after trimming and NFC.`,
});
const InviteCode = Type.String({description: '8 upper-case letters and digits.'});
const Streak = allowNull(Type.Integer({minimum: 0, maximum: 100_000}), {
  description: 'In days. Null when hidden.',
});
const PushToken = allowNull(Type.String({minLength: 1, maxLength: 4096}));

export const Profile = Type.Object(
  {
    userId: Uuid,
    displayName: DisplayName,
    inviteCode: InviteCode,
    streak: Streak,
    pushToken: PushToken,
    createdAt: Instant,
  },
  {$id: 'Profile'},
);
export type Profile = Static<typeof Profile>;

export const CreateProfileRequest = Type.Object(
  {displayName: DisplayName, streak: Type.Optional(Streak), pushToken: Type.Optional(PushToken)},
  {$id: 'CreateProfileRequest'},
);
export type CreateProfileRequest = Static<typeof CreateProfileRequest>;

export const UpdateProfileRequest = Type.Partial(CreateProfileRequest, {
  $id: 'UpdateProfileRequest',
});
export type UpdateProfileRequest = Static<typeof UpdateProfileRequest>;

export const CreatedProfile = Type.Object(
  {
    userId: Uuid,
    inviteCode: InviteCode,
    token: Type.String({description: 'The bearer token. It is returned only once.'}),
  },
  {$id: 'CreatedProfile'},
);
export type CreatedProfile = Static<typeof CreatedProfile>;

export const PROFILE_SCHEMAS = [
  Profile,
  CreateProfileRequest,
  UpdateProfileRequest,
  CreatedProfile,
];
