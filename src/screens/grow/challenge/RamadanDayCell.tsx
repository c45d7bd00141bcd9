import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {buildStarPath} from '../../../components/artwork/starGeometry';
import {Text} from '../../../components/ui';
import type {RamadanDayStatus} from '../../../domain/grow/ramadanProgress';
import {useLocale} from '../../../hooks/useLocale';
import {useColors, type ColorName} from '../../../theme';

const STAR_PATH = buildStarPath(15);

const APPEARANCE_BY_STATUS: Record<
  RamadanDayStatus,
  {text: ColorName; fill?: ColorName; stroke?: ColorName}
> = {
  done: {text: 'onAccent', fill: 'accent'},
  current: {text: 'onHero', stroke: 'onHeroAccent'},
  skipped: {text: 'onHeroMuted', fill: 'heroTint'},
  upcoming: {text: 'onHeroMuted', stroke: 'heroTint'},
};

interface RamadanDayCellProps {
  day: number;
  status: RamadanDayStatus;
}

export const RamadanDayCell = memo(function RamadanDayCell({
  day,
  status,
}: RamadanDayCellProps): ReactElement {
  const {t} = useLocale();
  const colors = useColors();
  const {text, fill, stroke} = APPEARANCE_BY_STATUS[status];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`grow.ramadan.days.${status}`, {day})}
      style={styles.cell}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-16 -16 32 32">
          <Path
            d={STAR_PATH}
            fill={fill ? colors[fill] : 'none'}
            stroke={stroke && colors[stroke]}
            strokeWidth={1.4}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="caption" font="medium" color={text} maxScale={1.1} isCentered>
        {day}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  // Slightly under a tenth, so that rounding never wraps the tenth cell of a row.
  cell: {width: '9.99%', aspectRatio: 1, justifyContent: 'center'},
});
