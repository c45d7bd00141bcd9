// PLACEHOLDER
import type {AppContext} from '../appContext';

export const registerInboxFetch: (context: AppContext) => void = () => undefined;
