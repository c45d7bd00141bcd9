import {QiblaScreen} from '../../screens/tools/qibla/QiblaScreen';
import type {ScreenMap} from './screenMap';

export type QiblaRoutes = {Qibla: undefined};

export const QIBLA_SCREENS: ScreenMap<QiblaRoutes> = {Qibla: QiblaScreen};
