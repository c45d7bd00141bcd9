// PLACEHOLDER
import type {Unsubscribe} from '../../services/subscription';
import type {AppContext} from '../appContext';

export const startCommunitySync: (context: AppContext) => Unsubscribe = () => () => undefined;
