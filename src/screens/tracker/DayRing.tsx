import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, Path} from 'react-native-svg';
import {Artwork} from '../../components/artwork/Artwork';
import {Text, Touchable} from '../../components/ui';
import {PRAYERS} from '../../domain/prayer';
import {isPrayed} from '../../domain/tracker/prayerStatus';
import {useLocale} from '../../hooks/useLocale';
import {SIZE, useColors} from '../../theme';
import {areDayPropsEqual, type DayButtonProps} from './dayButtonProps';
import {getStatusPaint} from './statusPaint';
import {describeDay} from './trackerFormats';

const RING_SIZE = 36;
const RING_RADIUS = 15.5;
/** Space at each end of a segment, as a fraction of the segment. */
const SEGMENT_INSET = 0.14;

function getRingPoint(segmentPosition: number): string {
  const angleRad = (2 * Math.PI * segmentPosition) / PRAYERS.length;
  return `${RING_RADIUS * Math.sin(angleRad)},${-RING_RADIUS * Math.cos(angleRad)}`;
}

const SEGMENT_PATHS = PRAYERS.map(
  (_, index) =>
    `M${getRingPoint(index + SEGMENT_INSET)}A${RING_RADIUS},${RING_RADIUS} 0 0 1 ${getRingPoint(index + 1 - SEGMENT_INSET)}`,
);

/** A date inside one segment per prayer, clockwise from Fajr at the top. */
export const DayRing = memo(function DayRing({
  day,
  isHighlighted,
  onPress,
}: DayButtonProps): ReactElement {
  const colors = useColors();
  const locale = useLocale();
  return (
    <Touchable
      aria-label={describeDay(locale, day)}
      disabled={day.statuses.every(status => status === 'upcoming')}
      onPress={() => onPress(day.date)}
      style={styles.touchTarget}>
      <View style={styles.ring}>
        <Artwork width={RING_SIZE} viewBox="-18 -18 36 36" style={StyleSheet.absoluteFill}>
          {isHighlighted && <Circle r={11.5} fill={colors.primary} />}
          {day.statuses.map((status, index) => {
            const {color, opacity} = getStatusPaint(colors, status);
            return (
              <Path
                key={PRAYERS[index]}
                d={SEGMENT_PATHS[index]}
                fill="none"
                stroke={color}
                strokeOpacity={opacity}
                strokeWidth={isPrayed(status) || status === 'excused' ? 3.5 : 1.5}
                strokeLinecap="round"
              />
            );
          })}
        </Artwork>
        <Text
          variant="caption"
          font="bold"
          color={isHighlighted ? 'onPrimary' : 'text'}
          maxScale={1.25}>
          {locale.formatDate(day.date, 'day')}
        </Text>
      </View>
    </Touchable>
  );
}, areDayPropsEqual);

const styles = StyleSheet.create({
  touchTarget: {height: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center'},
  ring: {width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center'},
});
