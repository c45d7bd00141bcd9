import {applyReadMarks, type InboxPage, type Message} from '../../domain/community/message';
import type {AppContext} from '../appContext';
import {recordRequestFailure} from './callServer';
import {sendInBatches} from './sendInBatches';
import {openSession} from './session';

async function sendReadMarks(context: AppContext, messages: Message[]): Promise<void> {
  const session = openSession(context);
  const unreadIds = messages.filter(({readAt}) => readAt === null).map(({id}) => id);
  const {succeededIds, errors} = await sendInBatches(unreadIds, id =>
    session.sendRequest((api, token) => api.markMessageRead(token, id)),
  );
  errors.forEach(error => recordRequestFailure(context, error));
  if (succeededIds.length > 0) {
    const readAt = context.services.clock.getNow().toISOString();
    session.updateMembership(({inbox}) => ({inbox: applyReadMarks(inbox, succeededIds, readAt)}));
  }
}

/** Never rejects: a message that could not be marked stays unread. */
export function markMessagesRead(context: AppContext, messages: Message[]): Promise<void> {
  return sendReadMarks(context, messages).catch((error: unknown) =>
    recordRequestFailure(context, error),
  );
}

/** Fetches a page after the first for display, and marks its messages as read. */
export async function readInboxPage(context: AppContext, cursor: string): Promise<InboxPage> {
  const page = await openSession(context).sendRequest((api, token) => api.getInbox(token, cursor));
  void markMessagesRead(context, page.messages);
  return page;
}
