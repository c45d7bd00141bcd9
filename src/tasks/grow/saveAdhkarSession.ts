import type {AdhkarSession} from '../../domain/grow/adhkar';
import type {AppContext} from '../appContext';

/** Replaces the stored session of the same set. */
export function saveAdhkarSession(
  {services, stores}: AppContext,
  session: Omit<AdhkarSession, 'updatedAt'>,
): void {
  const updatedAt = services.clock.getNow().getTime();
  stores.adhkarSessions.updateData(sessions => [
    ...sessions.filter(({id}) => id !== session.id),
    {...session, updatedAt},
  ]);
}
