import type {NavigatorScreenParams} from '@react-navigation/native';
import {ALERT_SCREENS, type AlertRoutes} from './alertRoutes';
import {FRIEND_SCREENS, type FriendRoutes} from './friendRoutes';
import {GROW_SCREENS, type GrowRoutes} from './growRoutes';
import {QIBLA_SCREENS, type QiblaRoutes} from './qiblaRoutes';
import {SETTINGS_SCREENS, type SettingsRoutes} from './settingsRoutes';
import {TOOL_SCREENS, type ToolRoutes} from './toolRoutes';
import {TRACKER_SCREENS, type TrackerRoutes} from './trackerRoutes';

export type TabRoutes = {
  Today: undefined;
  Tracker: undefined;
  Grow: undefined;
  Tools: undefined;
  Friends: undefined;
};

export type RootRoutes = {Tabs: NavigatorScreenParams<TabRoutes>} & AlertRoutes &
  FriendRoutes &
  GrowRoutes &
  QiblaRoutes &
  SettingsRoutes &
  ToolRoutes &
  TrackerRoutes;

/** The screens pushed above the tabs. */
export const PUSHED_SCREENS = {
  ...ALERT_SCREENS,
  ...FRIEND_SCREENS,
  ...GROW_SCREENS,
  ...QIBLA_SCREENS,
  ...SETTINGS_SCREENS,
  ...TOOL_SCREENS,
  ...TRACKER_SCREENS,
};
