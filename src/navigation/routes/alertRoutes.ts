// PLACEHOLDER
import type {ScreenMap} from './screenMap';

export type AlertRoutes = Record<never, undefined>;

export const ALERT_SCREENS: ScreenMap<AlertRoutes> = {};
