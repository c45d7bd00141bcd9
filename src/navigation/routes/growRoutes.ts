// PLACEHOLDER
import type {ScreenMap} from './screenMap';

export type GrowRoutes = Record<never, undefined>;

export const GROW_SCREENS: ScreenMap<GrowRoutes> = {};
