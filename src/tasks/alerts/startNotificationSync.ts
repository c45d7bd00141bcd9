// PLACEHOLDER
import type {Unsubscribe} from '../../services/subscription';
import type {AppContext} from '../appContext';

export const startNotificationSync: (context: AppContext) => Unsubscribe = () => () => undefined;
