import type {CommunityApi} from '../communityApi';
import {createHttpClient} from './httpClient';
import {noContentSchema, RESPONSE_SCHEMAS} from './responseSchemas';

const {CreatedProfile, Profile, Friend, FriendList, Message, InboxPage} = RESPONSE_SCHEMAS;

export function createHttpCommunityApi(baseUrl: string | null): CommunityApi {
  const sendRequest = createHttpClient(baseUrl);
  return {
    isConfigured: () => baseUrl !== null,
    createProfile: data => sendRequest('POST', '/profiles', {data, schema: CreatedProfile}),
    getProfile: token => sendRequest('GET', '/profiles/me', {token, schema: Profile}),
    updateProfile: (token, data) =>
      sendRequest('PATCH', '/profiles/me', {token, data, schema: Profile}),
    replaceInviteCode: token =>
      sendRequest('POST', '/profiles/me/invite-code', {token, schema: Profile}),
    deleteProfile: token => sendRequest('DELETE', '/profiles/me', {token, schema: noContentSchema}),
    listFriends: token => sendRequest('GET', '/friends', {token, schema: FriendList}),
    addFriend: (token, inviteCode) =>
      sendRequest('POST', '/friends', {token, data: {inviteCode}, schema: Friend}),
    removeFriend: (token, friendId) =>
      sendRequest('DELETE', `/friends/${friendId}`, {token, schema: noContentSchema}),
    sendMessage: (token, data) => sendRequest('POST', '/messages', {token, data, schema: Message}),
    getInbox: (token, cursor) =>
      sendRequest('GET', '/inbox', {token, params: {cursor}, schema: InboxPage}),
    markMessageRead: (token, messageId) =>
      sendRequest('POST', `/messages/${messageId}/read`, {token, schema: noContentSchema}),
  };
}
