import type {Database} from 'better-sqlite3';
import {createFriendListRepository, type FriendListRepository} from './friendList.js';
import {createFriendshipRepository, type FriendshipRepository} from './friendships.js';
import {createInboxRepository, type InboxRepository} from './inbox.js';
import {createMessageRepository, type MessageRepository} from './messages.js';
import {createProfileRepository, type ProfileRepository} from './profiles.js';

export interface Repositories {
  profiles: ProfileRepository;
  friendships: FriendshipRepository;
  friendList: FriendListRepository;
  messages: MessageRepository;
  inbox: InboxRepository;
}

export function createRepositories(database: Database): Repositories {
  return {
    profiles: createProfileRepository(database),
    friendships: createFriendshipRepository(database),
    friendList: createFriendListRepository(database),
    messages: createMessageRepository(database),
    inbox: createInboxRepository(database),
  };
}
