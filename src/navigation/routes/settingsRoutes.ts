import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {TimetableScreen} from '../../screens/timetable/TimetableScreen';
import type {ScreenMap} from './screenMap';

export type SettingsRoutes = {
  Settings: undefined;
  Timetable: undefined;
};

export const SETTINGS_SCREENS: ScreenMap<SettingsRoutes> = {
  Settings: SettingsScreen,
  Timetable: TimetableScreen,
};
