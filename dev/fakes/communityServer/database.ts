import {CommunityError} from '../../../src/domain/community/communityError';
import type {Clock} from '../../../src/services/clock';
import type {ApiSchemas} from '../../../src/services/communityApi';

export interface Account {
  token: string;
  profile: ApiSchemas['Profile'];
  streakUpdatedAt: Date;
  friendIds: Set<string>;
}

export interface FakeDatabase {
  clock: Pick<Clock, 'getNow'>;
  /** Oldest first. */
  accounts: Account[];
  /** Oldest first. */
  messages: ApiSchemas['Message'][];
  lastSerialNumber: number;
}

/** An authenticated request's view of the fake server. */
export interface RouteContext {
  database: FakeDatabase;
  caller: Account;
}

/** Identifiers are sequential, so a scenario recreates the same ones on every launch. */
export function generateId(database: FakeDatabase): string {
  database.lastSerialNumber += 1;
  return `00000000-0000-4000-8000-${String(database.lastSerialNumber).padStart(12, '0')}`;
}

export function authenticateToken(database: FakeDatabase, token: string): RouteContext {
  const caller = database.accounts.find(account => account.token === token);
  if (!caller) {
    throw new CommunityError('UNAUTHORIZED');
  }
  return {database, caller};
}
