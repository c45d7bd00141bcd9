import type {Database} from 'better-sqlite3';
import {Type} from 'typebox';
import {describeErrors} from '../schemas/errors.js';
import type {TypedApp} from './types.js';

const GET_HEALTH = {
  operationId: 'getHealth',
  summary: 'Check that the server can read its database',
  security: [],
  response: {
    200: Type.Object({status: Type.Literal('ok')}, {description: 'The server is healthy'}),
    ...describeErrors('INTERNAL_ERROR'),
  },
};

export function registerHealthRoute(app: TypedApp, database: Database): void {
  const selectAnyProfile = database.prepare('SELECT 1 FROM profiles LIMIT 1');

  app.get('/health', {schema: GET_HEALTH}, () => {
    selectAnyProfile.get();
    return {status: 'ok' as const};
  });
}
