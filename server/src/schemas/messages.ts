import {Type, type Static} from 'typebox';
import {MAX_MESSAGE_LENGTH} from '../domain/limits.js';
import {allowNull, CalendarDate, createReference, Instant, Uuid} from './common.js';

export const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

export const Prayer = Type.Enum(['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'], {
  $id: 'Prayer',
  type: 'string',
});
export type Prayer = Static<typeof Prayer>;

const MessageKind = Type.Enum(['nudge', 'achievement'], {$id: 'MessageKind', type: 'string'});

const AchievementType = Type.Enum(['streak', 'onTimeRate', 'lessons', 'ramadanChallenges'], {
  $id: 'AchievementType',
  type: 'string',
  description:
    'Sets the unit of `value`: days (streak), percent (onTimeRate), ' +
    'or a count (lessons, ramadanChallenges).',
});

export const Achievement = Type.Object(
  {type: createReference(AchievementType), value: Type.Integer({minimum: 0, maximum: 100_000})},
  {$id: 'Achievement'},
);
export type Achievement = Static<typeof Achievement>;

export const SendMessageRequest = Type.Object(
  {
    toId: Uuid,
    kind: createReference(MessageKind),
    prayer: Type.Optional(
      allowNull(createReference(Prayer), {description: 'Required for a nudge.'}),
    ),
    body: Type.Optional(Type.String({description: `At most ${MAX_MESSAGE_LENGTH} code points.`})),
    date: Type.Optional(
      allowNull(CalendarDate, {
        description:
          "The sender's prayer date, within one day of the UTC date, which is the default. " +
          'Ignored for an achievement.',
      }),
    ),
    achievement: Type.Optional(
      allowNull(createReference(Achievement), {description: 'Ignored for a nudge.'}),
    ),
  },
  {$id: 'SendMessageRequest'},
);
export type SendMessageRequest = Static<typeof SendMessageRequest>;

export const Message = Type.Object(
  {
    id: Uuid,
    fromId: Uuid,
    fromDisplayName: Type.String(),
    toId: Uuid,
    kind: createReference(MessageKind),
    prayer: allowNull(createReference(Prayer)),
    date: allowNull(CalendarDate, {description: "A nudge's prayer date. Null for an achievement."}),
    body: Type.String(),
    achievement: allowNull(createReference(Achievement)),
    createdAt: Instant,
    readAt: allowNull(Instant),
  },
  {$id: 'Message'},
);
export type Message = Static<typeof Message>;

export const InboxQuery = Type.Object({
  limit: Type.Optional(
    Type.Integer({minimum: 1, maximum: MAX_PAGE_SIZE, default: DEFAULT_PAGE_SIZE}),
  ),
  cursor: Type.Optional(
    Type.String({pattern: '^[0-9]{1,15}$', description: '`nextCursor` of the previous page.'}),
  ),
});

export const InboxPage = Type.Object(
  {
    messages: Type.Array(createReference(Message), {description: 'Newest first.'}),
    unreadCount: Type.Integer({description: 'The total over all pages.'}),
    nextCursor: allowNull(Type.String(), {description: 'Null on the last page.'}),
  },
  {$id: 'InboxPage'},
);
export type InboxPage = Static<typeof InboxPage>;

export const MESSAGE_SCHEMAS = [
  Prayer,
  MessageKind,
  AchievementType,
  Achievement,
  SendMessageRequest,
  Message,
  InboxPage,
];
