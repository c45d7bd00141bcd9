import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {Touchable} from '../../components/ui';
import {PRAYERS} from '../../domain/prayer';
import {PRAYER_STATUSES} from '../../domain/tracker/prayerStatus';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, useColors} from '../../theme';
import {areDayPropsEqual, type DayButtonProps} from './dayButtonProps';
import {getStatusPaint} from './statusPaint';
import {formatDayFigures} from './trackerFormats';

const SEGMENT_PITCH = 18;
const SEGMENT_HEIGHT = 16;
/** A missed prayer is a dash, so it does not add to the bar's height. */
const DASH_HEIGHT = 3;
const BAR_HEIGHT = SEGMENT_PITCH * PRAYERS.length;

/** One day's prayers, stacked from the bottom in the order of `PRAYER_STATUSES`. */
export const ChartBar = memo(function ChartBar({
  day,
  isHighlighted,
  onPress,
}: DayButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const locale = useLocale();
  const segments = PRAYER_STATUSES.flatMap(status =>
    day.statuses.filter(other => other === status),
  );
  return (
    <Touchable
      aria-label={`${locale.formatDate(day.date, 'weekdayDayMonth')}: ${formatDayFigures(locale, day)}`}
      aria-expanded={isHighlighted}
      onPress={() => onPress(day.date)}
      style={styles.bar}>
      <Svg width="100%" height={BAR_HEIGHT}>
        {segments.map((status, index) => {
          const {color, opacity} = getStatusPaint(colors, status);
          const height = status === 'missed' ? DASH_HEIGHT : SEGMENT_HEIGHT;
          const y = BAR_HEIGHT - (index + 0.5) * SEGMENT_PITCH - height / 2;
          return (
            <Rect
              key={index}
              y={y}
              width="100%"
              height={height}
              rx={2.5}
              fill={color}
              opacity={opacity}
            />
          );
        })}
      </Svg>
      <View style={[styles.marker, isHighlighted && styles.selectedMarker]} />
    </Touchable>
  );
}, areDayPropsEqual);

const useStyles = createThemedStyles(colors => ({
  bar: {flex: 1, gap: 2, paddingHorizontal: 1.25},
  marker: {height: 3, borderRadius: RADIUS.pill},
  selectedMarker: {backgroundColor: colors.text},
}));
