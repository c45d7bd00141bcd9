import {Type, type TSchema} from 'typebox';
import {ERROR_DEFINITIONS, type ErrorCode} from '../domain/errors.js';
import {createReference} from './common.js';

const ErrorCodeSchema = Type.String({$id: 'ErrorCode', enum: Object.keys(ERROR_DEFINITIONS)});

const ErrorResponse = Type.Object(
  {
    code: createReference(ErrorCodeSchema),
    message: Type.String({description: 'For developers. Clients choose their text by `code`.'}),
  },
  {$id: 'ErrorResponse'},
);

export const ERROR_SCHEMAS = [ErrorCodeSchema, ErrorResponse];

/** Returns a response schema for each status of `codes`, and a default for all other errors. */
export function describeErrors(...codes: ErrorCode[]): Record<'default', TSchema> {
  const linesByStatus = new Map<number, string[]>();
  for (const code of codes) {
    const [statusCode, message] = ERROR_DEFINITIONS[code];
    linesByStatus.set(statusCode, [
      ...(linesByStatus.get(statusCode) ?? []),
      `${code}: ${message}.`,
    ]);
  }
  const responses = [...linesByStatus].map(
    ([statusCode, lines]) =>
      [statusCode, createReference(ErrorResponse, {description: lines.join(' ')})] as const,
  );
  return {
    ...Object.fromEntries(responses),
    default: createReference(ErrorResponse, {description: 'Any other error'}),
  };
}
