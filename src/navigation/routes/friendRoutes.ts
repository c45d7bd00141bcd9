// PLACEHOLDER
import type {ScreenMap} from './screenMap';

export type FriendRoutes = Record<never, undefined>;

export const FRIEND_SCREENS: ScreenMap<FriendRoutes> = {};
