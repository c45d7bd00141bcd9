import type {components} from './api/schema.generated';

export type ApiSchemas = components['schemas'];

/** The routes of the Friends server. Every method rejects only with a CommunityError. */
export interface CommunityApi {
  /** False in a build that has no server address. */
  isConfigured: () => boolean;
  createProfile: (
    request: ApiSchemas['CreateProfileRequest'],
  ) => Promise<ApiSchemas['CreatedProfile']>;
  getProfile: (token: string) => Promise<ApiSchemas['Profile']>;
  updateProfile: (
    token: string,
    request: ApiSchemas['UpdateProfileRequest'],
  ) => Promise<ApiSchemas['Profile']>;
  replaceInviteCode: (token: string) => Promise<ApiSchemas['Profile']>;
  deleteProfile: (token: string) => Promise<void>;
  listFriends: (token: string) => Promise<ApiSchemas['FriendList']>;
  addFriend: (token: string, inviteCode: string) => Promise<ApiSchemas['Friend']>;
  removeFriend: (token: string, friendId: string) => Promise<void>;
  sendMessage: (
    token: string,
    request: ApiSchemas['SendMessageRequest'],
  ) => Promise<ApiSchemas['Message']>;
  getInbox: (token: string, cursor?: string) => Promise<ApiSchemas['InboxPage']>;
  markMessageRead: (token: string, messageId: string) => Promise<void>;
}
