import {TypeBoxValidatorCompiler} from '@fastify/type-provider-typebox';
import {ApiError} from '../domain/errors.js';
import {parseMessageContent} from '../domain/messageContent.js';
import type {Repositories} from '../repositories/index.js';
import {createReference, IdParameters, NoContent} from '../schemas/common.js';
import {describeErrors} from '../schemas/errors.js';
import {
  DEFAULT_PAGE_SIZE,
  InboxPage,
  InboxQuery,
  Message,
  SendMessageRequest,
} from '../schemas/messages.js';
import type {TypedApp} from './types.js';

const SEND_MESSAGE = {
  operationId: 'sendMessage',
  summary: 'Send a nudge or an achievement to one friend',
  body: createReference(SendMessageRequest),
  response: {
    201: createReference(Message, {description: 'The stored message'}),
    ...describeErrors(
      'INVALID_REQUEST',
      'MESSAGE_TOO_LONG',
      'EMPTY_ACHIEVEMENT',
      'PRAYER_REQUIRED',
      'DATE_OUT_OF_RANGE',
      'UNAUTHORIZED',
      'NOT_FRIENDS',
      'ALREADY_NUDGED',
      'ACHIEVEMENT_LIMIT_REACHED',
      'RATE_LIMITED',
    ),
  },
};

const GET_INBOX = {
  operationId: 'getInbox',
  summary: 'List the messages received from current friends',
  querystring: InboxQuery,
  response: {
    200: createReference(InboxPage, {description: 'One page'}),
    ...describeErrors('INVALID_REQUEST', 'UNAUTHORIZED', 'RATE_LIMITED'),
  },
};

const MARK_MESSAGE_READ = {
  operationId: 'markMessageRead',
  summary: 'Mark a received message as read',
  description: 'Repeating the request keeps the first `readAt`.',
  params: IdParameters,
  response: {
    204: NoContent,
    ...describeErrors('INVALID_REQUEST', 'UNAUTHORIZED', 'MESSAGE_NOT_FOUND', 'RATE_LIMITED'),
  },
};

export function registerMessageRoutes(
  app: TypedApp,
  {friendships, messages, inbox}: Repositories,
): void {
  app.post('/messages', {schema: SEND_MESSAGE}, ({profileId, body}, reply) => {
    const nowMs = Date.now();
    const content = parseMessageContent(body, nowMs);
    const recipientId = friendships.findFriendId(profileId, body.toId);
    if (recipientId === undefined) {
      throw new ApiError('NOT_FRIENDS');
    }
    reply.code(201);
    return messages.addMessage({...content, senderId: profileId, recipientId}, nowMs);
  });

  app.get(
    '/inbox',
    // Ajv's type coercion is off for the whole app; this compiler converts `limit` to a number.
    {schema: GET_INBOX, validatorCompiler: TypeBoxValidatorCompiler},
    ({profileId, query}) =>
      inbox.getPage(profileId, query.limit ?? DEFAULT_PAGE_SIZE, query.cursor),
  );

  app.post('/messages/:id/read', {schema: MARK_MESSAGE_READ}, ({profileId, params}, reply) => {
    if (!inbox.markRead(profileId, params.id, Date.now())) {
      throw new ApiError('MESSAGE_NOT_FOUND');
    }
    reply.code(204).send(null);
  });
}
