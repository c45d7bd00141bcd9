// PLACEHOLDER
import type {AppContext} from '../appContext';

/** Shows the system's notification prompt and resolves with whether alerts are allowed. */
export const requestAlertPermission: (context: AppContext) => Promise<boolean> = () =>
  Promise.resolve(true);
