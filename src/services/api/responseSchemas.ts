import {z} from 'zod';
import {SERVER_ERROR_CODES} from '../../domain/community/communityError';
import {friendSchema} from '../../domain/community/friend';
import {inboxPageSchema, messageSchema} from '../../domain/community/message';
import type {ApiSchemas} from '../communityApi';

/** `satisfies` makes the type check fail when a schema differs from the server's OpenAPI file. */
export const RESPONSE_SCHEMAS = {
  CreatedProfile: z.object({userId: z.string(), inviteCode: z.string(), token: z.string()}),
  Profile: z.object({
    userId: z.string(),
    displayName: z.string(),
    inviteCode: z.string(),
    streak: z.int().nullable(),
    pushToken: z.string().nullable(),
    createdAt: z.iso.datetime(),
  }),
  Friend: friendSchema,
  FriendList: z.object({friends: z.array(friendSchema)}),
  Message: messageSchema,
  InboxPage: inboxPageSchema,
  ErrorResponse: z.object({code: z.enum(SERVER_ERROR_CODES), message: z.string()}),
} satisfies {[Name in keyof ApiSchemas]?: z.ZodType<ApiSchemas[Name]>};

/** Requires an empty body, so a captive portal's page never counts as the server's confirmation. */
export const noContentSchema = z.literal('').transform((): void => undefined);
