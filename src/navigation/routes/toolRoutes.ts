// PLACEHOLDER
import type {Quotation} from '../../content/types';
import type {ScreenMap} from './screenMap';

export type ToolRoutes = {
  /** With parameters, opens a dhikr from Grow. */
  Tasbih: {dhikr: Quotation & {name: {en: string; ar: string}}; target: number} | undefined;
};

export const TOOL_SCREENS: ScreenMap<ToolRoutes> = {Tasbih: () => null};
