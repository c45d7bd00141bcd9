import {parseDisplayName} from '../../domain/community/displayName';
import type {AppContext} from '../appContext';
import {openSession} from './session';

export async function renameProfile(context: AppContext, input: string): Promise<void> {
  const session = openSession(context);
  const displayName = parseDisplayName(input);
  await session.sendRequest((api, token) => api.updateProfile(token, {displayName}));
  session.updateMembership(() => ({displayName}));
}

export async function replaceInviteCode(context: AppContext): Promise<void> {
  const session = openSession(context);
  const {inviteCode} = await session.sendRequest((api, token) => api.replaceInviteCode(token));
  session.updateMembership(() => ({inviteCode}));
}
