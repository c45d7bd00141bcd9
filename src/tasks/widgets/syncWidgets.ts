// PLACEHOLDER
import type {AppContext} from '../appContext';

export const syncWidgets: (context: AppContext) => Promise<void> = () => Promise.resolve();
