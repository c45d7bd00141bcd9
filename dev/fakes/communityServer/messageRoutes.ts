import {differenceInHours} from 'date-fns/differenceInHours';
import {shiftDate, type IsoDate} from '../../../src/domain/calendarDate';
import {CommunityError} from '../../../src/domain/community/communityError';
import type {ApiSchemas} from '../../../src/services/communityApi';
import {generateId, type FakeDatabase, type RouteContext} from './database';

const PAGE_SIZE = 30;
const MAX_BODY_LENGTH = 140;
const MAX_ACHIEVEMENTS_PER_WINDOW = 10;
const ACHIEVEMENT_WINDOW_HOURS = 24;

type Message = ApiSchemas['Message'];

function getUtcDate({clock}: FakeDatabase, offsetDays = 0): IsoDate {
  return shiftDate(clock.getNow().toISOString().slice(0, 10), offsetDays);
}

export function listMessages({messages}: FakeDatabase, fromId: string, toId: string): Message[] {
  return messages.filter(message => message.fromId === fromId && message.toId === toId);
}

function validateNudge(database: FakeDatabase, {fromId, toId, prayer, date}: Message): void {
  if (prayer === null) {
    throw new CommunityError('PRAYER_REQUIRED');
  }
  if (![-1, 0, 1].some(offsetDays => date === getUtcDate(database, offsetDays))) {
    throw new CommunityError('DATE_OUT_OF_RANGE');
  }
  const sentMessages = listMessages(database, fromId, toId);
  if (sentMessages.some(message => message.prayer === prayer && message.date === date)) {
    throw new CommunityError('ALREADY_NUDGED');
  }
}

function validateAchievement(
  database: FakeDatabase,
  {fromId, toId, body, achievement}: Message,
): void {
  if (achievement === null && body.trim() === '') {
    throw new CommunityError('EMPTY_ACHIEVEMENT');
  }
  const recentAchievements = listMessages(database, fromId, toId).filter(
    ({kind, createdAt}) =>
      kind === 'achievement' &&
      differenceInHours(database.clock.getNow(), createdAt) < ACHIEVEMENT_WINDOW_HOURS,
  );
  if (recentAchievements.length >= MAX_ACHIEVEMENTS_PER_WINDOW) {
    throw new CommunityError('ACHIEVEMENT_LIMIT_REACHED');
  }
}

export function sendMessage(
  {database, caller}: RouteContext,
  {
    toId,
    kind,
    prayer = null,
    body = '',
    date,
    achievement = null,
  }: ApiSchemas['SendMessageRequest'],
): Message {
  if ([...body].length > MAX_BODY_LENGTH) {
    throw new CommunityError('MESSAGE_TOO_LONG');
  }
  if (!caller.friendIds.has(toId)) {
    throw new CommunityError('NOT_FRIENDS');
  }
  const isNudge = kind === 'nudge';
  const message: Message = {
    id: generateId(database),
    fromId: caller.profile.userId,
    fromDisplayName: caller.profile.displayName,
    toId,
    kind,
    prayer,
    date: isNudge ? (date ?? getUtcDate(database)) : null,
    body,
    achievement: isNudge ? null : achievement,
    createdAt: database.clock.getNow().toISOString(),
    readAt: null,
  };
  const validateMessage = isNudge ? validateNudge : validateAchievement;
  validateMessage(database, message);
  database.messages.push(message);
  return message;
}

/** The cursor is the id of the previous page's last message; ids increase. */
export function getInbox(
  {database, caller}: RouteContext,
  cursor?: string,
): ApiSchemas['InboxPage'] {
  const receivedMessages = database.messages
    .filter(({fromId, toId}) => toId === caller.profile.userId && caller.friendIds.has(fromId))
    .reverse();
  const remainingMessages = receivedMessages.filter(({id}) => cursor === undefined || id < cursor);
  const messages = remainingMessages.slice(0, PAGE_SIZE);
  return {
    messages,
    unreadCount: receivedMessages.filter(({readAt}) => readAt === null).length,
    nextCursor: remainingMessages.length > PAGE_SIZE ? (messages.at(-1)?.id ?? null) : null,
  };
}

export function markMessageRead({database, caller}: RouteContext, messageId: string): void {
  const index = database.messages.findIndex(
    ({id, toId}) => id === messageId && toId === caller.profile.userId,
  );
  const message = database.messages[index];
  if (!message) {
    throw new CommunityError('MESSAGE_NOT_FOUND');
  }
  database.messages[index] = {
    ...message,
    readAt: message.readAt ?? database.clock.getNow().toISOString(),
  };
}
