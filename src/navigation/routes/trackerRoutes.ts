import {ShareScreen} from '../../screens/tracker/share/ShareScreen';
import type {ScreenMap} from './screenMap';

export type TrackerRoutes = {ShareCard: undefined};

export const TRACKER_SCREENS: ScreenMap<TrackerRoutes> = {ShareCard: ShareScreen};
