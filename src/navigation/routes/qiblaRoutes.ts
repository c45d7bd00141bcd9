// PLACEHOLDER
import type {ScreenMap} from './screenMap';

export type QiblaRoutes = Record<never, undefined>;

export const QIBLA_SCREENS: ScreenMap<QiblaRoutes> = {};
