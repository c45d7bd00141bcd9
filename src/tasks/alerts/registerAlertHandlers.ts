// PLACEHOLDER
import type {AppContext} from '../appContext';

export const registerAlertHandlers: (context: AppContext) => void = () => undefined;
