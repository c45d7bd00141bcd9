import type {Dhikr} from '../../domain/tasbih/phrase';
import type {ZakatFigures} from '../../domain/zakat/figures';
import {MeccaLiveScreen} from '../../screens/tools/meccaLive/MeccaLiveScreen';
import {TasbihHistoryScreen} from '../../screens/tools/tasbih/TasbihHistoryScreen';
import {TasbihScreen} from '../../screens/tools/tasbih/TasbihScreen';
import {ZakatHistoryScreen} from '../../screens/tools/zakat/ZakatHistoryScreen';
import {ZakatResultScreen} from '../../screens/tools/zakat/ZakatResultScreen';
import {ZakatScreen} from '../../screens/tools/zakat/ZakatScreen';
import type {ScreenMap} from './screenMap';

export type ToolRoutes = {
  /** With parameters, opens a dhikr from Grow. */
  Tasbih: {dhikr: Dhikr; target: number} | undefined;
  TasbihHistory: undefined;
  /** With parameters, fills the form from a saved calculation. */
  Zakat: {figures: ZakatFigures} | undefined;
  /** `createdAt`, in epoch milliseconds, is present for a saved calculation. */
  ZakatResult: {figures: ZakatFigures; createdAt?: number};
  ZakatHistory: undefined;
  MeccaLive: undefined;
};

export const TOOL_SCREENS: ScreenMap<ToolRoutes> = {
  Tasbih: TasbihScreen,
  TasbihHistory: TasbihHistoryScreen,
  Zakat: ZakatScreen,
  ZakatResult: ZakatResultScreen,
  ZakatHistory: ZakatHistoryScreen,
  MeccaLive: MeccaLiveScreen,
};
