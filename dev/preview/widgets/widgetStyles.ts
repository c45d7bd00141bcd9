import type {CSSProperties} from 'react';
import type {SkyPhase} from '../../../src/domain/dayPeriod';
import {GRADIENTS} from '../../../src/theme/colors';
import {FONT_FAMILIES} from '../../../src/theme/typography';

/** Sizes in points on an iPhone that is 390 points wide. */
export const WIDGET_SIZES = {
  small: {width: 158, height: 158},
  medium: {width: 338, height: 158},
};

export type WidgetFamily = keyof typeof WIDGET_SIZES;

export const FONTS = {
  display: `34px/1.2 ${FONT_FAMILIES.bold}`,
  title: `20px/1.2 ${FONT_FAMILIES.bold}`,
  label: `14px/1.2 ${FONT_FAMILIES.bold}`,
  caption: `12px/1.2 ${FONT_FAMILIES.medium}`,
};

export const ROW: CSSProperties = {display: 'flex', alignItems: 'center', minWidth: 0};
export const TEXT_ROW: CSSProperties = {...ROW, alignItems: 'baseline', gap: 6};
export const COLUMN: CSSProperties = {display: 'flex', flexDirection: 'column', minWidth: 0};

export function getFrameStyle(family: WidgetFamily, sky: SkyPhase): CSSProperties {
  return {
    ...WIDGET_SIZES[family],
    display: 'grid',
    overflow: 'hidden',
    borderRadius: 22,
    background: `linear-gradient(${GRADIENTS[sky].join()})`,
    whiteSpace: 'nowrap',
  };
}
