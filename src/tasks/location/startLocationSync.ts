// PLACEHOLDER
import type {Unsubscribe} from '../../services/subscription';
import type {AppContext} from '../appContext';

export const startLocationSync: (context: AppContext) => Unsubscribe = () => () => undefined;
