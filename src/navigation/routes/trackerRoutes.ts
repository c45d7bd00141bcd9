// PLACEHOLDER
import type {ScreenMap} from './screenMap';

export type TrackerRoutes = Record<never, undefined>;

export const TRACKER_SCREENS: ScreenMap<TrackerRoutes> = {};
