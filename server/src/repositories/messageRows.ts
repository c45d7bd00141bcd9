import {formatInstant} from '../domain/time.js';
import type {Achievement, Message} from '../schemas/messages.js';

export interface MessageRow extends Omit<Message, 'achievement' | 'createdAt' | 'readAt'> {
  sequence: number;
  achievementType: Achievement['type'] | null;
  achievementValue: number | null;
  createdAt: number;
  readAt: number | null;
}

/** Selects MessageRow. Callers append their own joins and conditions. */
export const SELECT_MESSAGES = `
  SELECT sequence, message_id AS id, sender.user_id AS fromId,
    sender.display_name AS fromDisplayName, recipient.user_id AS toId, kind, prayer,
    prayer_date AS date, body, achievement_type AS achievementType,
    achievement_value AS achievementValue, messages.created_at AS createdAt, read_at AS readAt
  FROM messages
  JOIN profiles AS sender ON sender.id = sender_id
  JOIN profiles AS recipient ON recipient.id = recipient_id`;

function convertToAchievement(row: MessageRow): Achievement | null {
  const {achievementType: type, achievementValue: value} = row;
  return type === null || value === null ? null : {type, value};
}

export function convertToMessage(row: MessageRow): Message {
  return {
    id: row.id,
    fromId: row.fromId,
    fromDisplayName: row.fromDisplayName,
    toId: row.toId,
    kind: row.kind,
    prayer: row.prayer,
    date: row.date,
    body: row.body,
    achievement: convertToAchievement(row),
    createdAt: formatInstant(row.createdAt),
    readAt: row.readAt === null ? null : formatInstant(row.readAt),
  };
}
