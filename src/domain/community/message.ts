import {z} from 'zod';
import {achievementSchema} from '../achievement';
import {PRAYERS} from '../prayer';

export const messageSchema = z.object({
  id: z.string(),
  fromId: z.string(),
  fromDisplayName: z.string(),
  toId: z.string(),
  kind: z.enum(['nudge', 'achievement']),
  prayer: z.enum(PRAYERS).nullable(),
  date: z.iso.date().nullable(),
  body: z.string(),
  /** A type added by a later release reads as null, and `body` is shown instead. */
  achievement: achievementSchema.nullable().catch(null),
  createdAt: z.iso.datetime(),
  readAt: z.iso.datetime().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const inboxPageSchema = z.object({
  /** Newest first. */
  messages: z.array(messageSchema),
  /** The total over all pages. */
  unreadCount: z.int(),
  nextCursor: z.string().nullable(),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

/** An id that is not on the page `inbox` counts as an unread message of a later page. */
export function applyReadMarks(inbox: InboxPage, messageIds: string[], readAt: string): InboxPage {
  const readIds = new Set(inbox.messages.filter(message => message.readAt).map(({id}) => id));
  const unreadIds = messageIds.filter(id => !readIds.has(id));
  return {
    ...inbox,
    messages: inbox.messages.map(message =>
      unreadIds.includes(message.id) ? {...message, readAt} : message,
    ),
    unreadCount: Math.max(0, inbox.unreadCount - unreadIds.length),
  };
}

export function removeMessagesFrom(inbox: InboxPage, senderId: string): InboxPage {
  const removedUnread = inbox.messages.filter(({fromId, readAt}) => fromId === senderId && !readAt);
  return {
    ...inbox,
    messages: inbox.messages.filter(({fromId}) => fromId !== senderId),
    unreadCount: Math.max(0, inbox.unreadCount - removedUnread.length),
  };
}
