import {LocationScreen} from '../../screens/location/LocationScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {TimetableScreen} from '../../screens/timetable/TimetableScreen';
import type {LocationFailure} from '../../services/locationProvider';
import type {ScreenMap} from './screenMap';

export type SettingsRoutes = {
  Location: {failure: LocationFailure} | undefined;
  Settings: undefined;
  Timetable: undefined;
};

export const SETTINGS_SCREENS: ScreenMap<SettingsRoutes> = {
  Location: LocationScreen,
  Settings: SettingsScreen,
  Timetable: TimetableScreen,
};
