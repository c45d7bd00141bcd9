import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import type {Database} from 'better-sqlite3';
import {ApiError} from '../domain/errors.js';
import {MAX_ACHIEVEMENTS_PER_FRIEND_PER_DAY} from '../domain/limits.js';
import type {MessageContent} from '../domain/messageContent.js';
import {DAY_MS} from '../domain/time.js';
import type {Message} from '../schemas/messages.js';
import {convertToMessage, SELECT_MESSAGES, type MessageRow} from './messageRows.js';

interface NewMessage extends MessageContent {
  senderId: number;
  recipientId: number;
}

export interface MessageRepository {
  /** Throws an ApiError for a duplicate nudge or an achievement over the daily limit. */
  addMessage(message: NewMessage, nowMs: number): Message;
}

export function createMessageRepository(database: Database): MessageRepository {
  const countAchievementsSince = database.prepare<[number, number, number], {count: number}>(`
    SELECT count(*) AS count FROM messages INDEXED BY achievement_messages
    WHERE kind = 'achievement' AND sender_id = ? AND recipient_id = ? AND created_at > ?`);
  const insertMessage = database.prepare(`
    INSERT INTO messages (recipient_id, sequence, sender_id, message_id, kind, prayer,
      prayer_date, achievement_type, achievement_value, body, created_at)
    VALUES (:recipientId,
      (SELECT coalesce(max(sequence), 0) + 1 FROM messages WHERE recipient_id = :recipientId),
      :senderId, :messageId, :kind, :prayer, :date, :achievementType, :achievementValue,
      :body, :nowMs)
    ON CONFLICT (sender_id, recipient_id, prayer_date, prayer) DO NOTHING`);
  const selectNewest = database.prepare<[number], MessageRow>(
    `${SELECT_MESSAGES} WHERE recipient_id = ? ORDER BY sequence DESC LIMIT 1`,
  );

  function isAtAchievementLimit({senderId, recipientId}: NewMessage, nowMs: number): boolean {
    const sentCount = countAchievementsSince.get(senderId, recipientId, nowMs - DAY_MS)?.count ?? 0;
    return sentCount >= MAX_ACHIEVEMENTS_PER_FRIEND_PER_DAY;
  }

  return {
    addMessage(message, nowMs) {
      if (message.kind === 'achievement' && isAtAchievementLimit(message, nowMs)) {
        throw new ApiError('ACHIEVEMENT_LIMIT_REACHED');
      }
      const {changes} = insertMessage.run({
        ...message,
        messageId: randomUUID(),
        achievementType: message.achievement?.type ?? null,
        achievementValue: message.achievement?.value ?? null,
        nowMs,
      });
      if (changes === 0) {
        throw new ApiError('ALREADY_NUDGED');
      }
      const row = selectNewest.get(message.recipientId);
      assert(row, 'The inserted message is missing');
      return convertToMessage(row);
    },
  };
}
