import type {Database} from 'better-sqlite3';
import type {InboxPage} from '../schemas/messages.js';
import {convertToMessage, SELECT_MESSAGES, type MessageRow} from './messageRows.js';

export interface InboxRepository {
  getPage(profileId: number, limit: number, cursor: string | undefined): InboxPage;
  /** Returns false unless `profileId` received the message. Keeps the time of the first read. */
  markRead(profileId: number, messageId: string, nowMs: number): boolean;
}

// A removed friend's messages are hidden, not deleted: the one-nudge constraint needs their rows.
const FROM_CURRENT_FRIENDS =
  'JOIN friendships ON profile_id = recipient_id AND friend_id = sender_id';

export function createInboxRepository(database: Database): InboxRepository {
  const selectPage = database.prepare<[number, number, number], MessageRow>(`
    ${SELECT_MESSAGES} ${FROM_CURRENT_FRIENDS}
    WHERE recipient_id = ? AND sequence < ? ORDER BY sequence DESC LIMIT ? + 1`);
  const countUnread = database.prepare<[number], {count: number}>(`
    SELECT count(*) AS count FROM messages ${FROM_CURRENT_FRIENDS}
    WHERE recipient_id = ? AND read_at IS NULL`);
  // message_id has no index. The scan starts at the newest message and stops at the match.
  const updateReadTime = database.prepare(`
    UPDATE messages SET read_at = coalesce(read_at, :nowMs)
    WHERE recipient_id = :profileId AND message_id = lower(:messageId)
    ORDER BY sequence DESC LIMIT 1`);

  return {
    getPage(profileId, limit, cursor) {
      const beforeSequence = cursor === undefined ? Number.MAX_SAFE_INTEGER : Number(cursor);
      // The query returns one row beyond `limit` when another page follows.
      const rows = selectPage.all(profileId, beforeSequence, limit);
      const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        messages: rows.slice(0, limit).map(convertToMessage),
        unreadCount: countUnread.get(profileId)?.count ?? 0,
        nextCursor: cursorRow ? String(cursorRow.sequence) : null,
      };
    },

    markRead: (profileId, messageId, nowMs) =>
      updateReadTime.run({profileId, messageId, nowMs}).changes > 0,
  };
}
