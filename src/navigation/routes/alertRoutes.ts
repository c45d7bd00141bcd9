import {AdhanSoundScreen} from '../../screens/alerts/AdhanSoundScreen';
import {AlertCheckScreen} from '../../screens/alerts/AlertCheckScreen';
import type {ScreenMap} from './screenMap';

export type AlertRoutes = {
  AdhanSound: undefined;
  AlertCheck: undefined;
};

export const ALERT_SCREENS: ScreenMap<AlertRoutes> = {
  AdhanSound: AdhanSoundScreen,
  AlertCheck: AlertCheckScreen,
};
