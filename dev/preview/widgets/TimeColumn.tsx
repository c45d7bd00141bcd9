import type {ReactElement} from 'react';
import type {WidgetMark, WidgetTime} from '../../../src/domain/widgets/snapshot';
import type {Colors} from '../../../src/theme/colors';
import {COLUMN, FONTS} from './widgetStyles';

const TICK_PATH = 'M5.8,10.3 l2.9,2.9 l5.5,-6';
const SUNRISE_PATH =
  'M1,15 h18 M5.5,15 a4.5,4.5 0 0,1 9,0 M10,5 v2.5 M3,8 l1.7,1.7 M17,8 l-1.7,1.7';

interface TimeColumnProps {
  time: WidgetTime;
  isNext: boolean;
  colors: Colors;
}

function MarkShape({mark, colors}: {mark: WidgetMark; colors: Colors}): ReactElement {
  switch (mark) {
    case 'prayed':
      return (
        <>
          <circle cx={10} cy={10} r={10} fill={colors.primary} />
          <path d={TICK_PATH} stroke={colors.onPrimary} strokeWidth={2} />
        </>
      );
    case 'unmarked':
      return <circle cx={10} cy={10} r={9} stroke={colors.outline} strokeWidth={1.3} />;
    case 'sunrise':
      return <path d={SUNRISE_PATH} stroke={colors.accentText} strokeWidth={1.5} />;
  }
}

export function TimeColumn({time, isNext, colors}: TimeColumnProps): ReactElement {
  const background = isNext ? colors.primaryTint : undefined;
  return (
    <div style={{...columnStyle, background}}>
      <span style={{font: FONTS.caption, color: colors.textMuted}}>{time.name}</span>
      <span style={{font: FONTS.label, color: colors.text}}>{time.time}</span>
      <svg width={20} height={20} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <MarkShape mark={time.mark} colors={colors} />
      </svg>
    </div>
  );
}

const columnStyle = {
  ...COLUMN,
  flex: 1,
  alignItems: 'center',
  justifyContent: 'center',
  gap: 5,
  borderRadius: 12,
};
