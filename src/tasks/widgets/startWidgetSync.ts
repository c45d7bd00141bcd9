// PLACEHOLDER
import type {Unsubscribe} from '../../services/subscription';
import type {AppContext} from '../appContext';

export const startWidgetSync: (context: AppContext) => Unsubscribe = () => () => undefined;
