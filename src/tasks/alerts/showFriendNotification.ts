// PLACEHOLDER
import type {AppContext} from '../appContext';

/** Shows a notification now. Tapping it opens Friends. */
export const showFriendNotification: (
  context: AppContext,
  notification: {id: string; title: string; body: string},
) => Promise<void> = () => Promise.resolve();
