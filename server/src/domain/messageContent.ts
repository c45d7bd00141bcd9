import type {Message, SendMessageRequest} from '../schemas/messages.js';
import {ApiError} from './errors.js';
import {MAX_MESSAGE_LENGTH} from './limits.js';
import {DAY_MS, formatUtcDate} from './time.js';

export type MessageContent = Pick<Message, 'kind' | 'prayer' | 'date' | 'body' | 'achievement'>;

/** Applies the rules and defaults of `request.kind`, or throws an ApiError. */
export function parseMessageContent(request: SendMessageRequest, nowMs: number): MessageContent {
  const {kind, prayer = null, achievement = null} = request;
  // A lone surrogate, left by truncating an emoji, would be stored as invalid UTF-8.
  const body = request.body?.toWellFormed() ?? '';
  if ([...body].length > MAX_MESSAGE_LENGTH) {
    throw new ApiError('MESSAGE_TOO_LONG');
  }
  if (kind === 'achievement') {
    if (achievement === null && body.trim() === '') {
      throw new ApiError('EMPTY_ACHIEVEMENT');
    }
    return {kind, prayer, date: null, body, achievement};
  }
  if (prayer === null) {
    throw new ApiError('PRAYER_REQUIRED');
  }
  const date = request.date ?? formatUtcDate(nowMs);
  if (date < formatUtcDate(nowMs - DAY_MS) || date > formatUtcDate(nowMs + DAY_MS)) {
    throw new ApiError('DATE_OUT_OF_RANGE');
  }
  return {kind, prayer, date, body, achievement: null};
}
