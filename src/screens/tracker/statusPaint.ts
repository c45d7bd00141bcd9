import type {PrayerStatus} from '../../domain/tracker/prayerStatus';
import type {ColorName, Colors} from '../../theme';

const PAINT_BY_STATUS: Record<PrayerStatus, [ColorName, opacity: number]> = {
  onTime: ['primary', 1],
  late: ['accent', 1],
  missed: ['outline', 0.55],
  excused: ['primary', 0.3],
  due: ['border', 1],
  upcoming: ['border', 1],
  untracked: ['border', 0.6],
};

/** Returns how the chart, the calendar and their legends draw `status`. */
export function getStatusPaint(
  colors: Colors,
  status: PrayerStatus,
): {color: string; opacity: number} {
  const [colorName, opacity] = PAINT_BY_STATUS[status];
  return {color: colors[colorName], opacity};
}
