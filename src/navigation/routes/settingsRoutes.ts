import {AboutScreen} from '../../screens/about/AboutScreen';
import {LocationScreen} from '../../screens/location/LocationScreen';
import {AdjustmentsScreen} from '../../screens/settings/AdjustmentsScreen';
import {MethodScreen} from '../../screens/settings/MethodScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {TimetableScreen} from '../../screens/timetable/TimetableScreen';
import type {LocationFailure} from '../../services/locationProvider';
import type {ScreenMap} from './screenMap';

export type SettingsRoutes = {
  About: undefined;
  Adjustments: undefined;
  Location: {failure: LocationFailure} | undefined;
  Method: undefined;
  Settings: undefined;
  Timetable: undefined;
};

export const SETTINGS_SCREENS: ScreenMap<SettingsRoutes> = {
  About: AboutScreen,
  Adjustments: AdjustmentsScreen,
  Location: LocationScreen,
  Method: MethodScreen,
  Settings: SettingsScreen,
  Timetable: TimetableScreen,
};
