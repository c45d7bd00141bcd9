import {ProfileScreen} from '../../screens/friends/profile/ProfileScreen';
import type {ScreenMap} from './screenMap';

export type FriendRoutes = {
  Profile: undefined;
};

export const FRIEND_SCREENS: ScreenMap<FriendRoutes> = {
  Profile: ProfileScreen,
};
