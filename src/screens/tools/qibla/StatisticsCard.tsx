import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card, Text} from '../../../components/ui';
import {roundBearing} from '../../../domain/compass/angles';
import {useIsLargeText} from '../../../hooks/useFontScale';
import {useLocale} from '../../../hooks/useLocale';
import {createThemedStyles, SPACING} from '../../../theme';
import {formatDistance} from './qiblaFormats';

interface StatisticsCardProps {
  bearingDeg: number;
  /** Null until the compass has a reading. */
  headingDeg: number | null;
  distanceKm: number;
}

export function StatisticsCard({
  bearingDeg,
  headingDeg,
  distanceKm,
}: StatisticsCardProps): ReactElement {
  const styles = useStyles();
  const {t, direction} = useLocale();
  const isStacked = useIsLargeText();
  const statistics = [
    {name: 'bearing', value: `${roundBearing(bearingDeg)}°`, valueDirection: 'ltr'},
    {name: 'heading', value: headingDeg === null ? '–' : `${headingDeg}°`, valueDirection: 'ltr'},
    {name: 'distance', value: formatDistance(t, distanceKm), valueDirection: direction},
  ] as const;

  return (
    <Card style={!isStacked && styles.columns}>
      {statistics.map(({name, value, valueDirection}, index) => (
        <View
          key={name}
          accessible
          style={isStacked ? styles.row : [styles.column, index > 0 && styles.divider]}>
          <Text variant="headline" size={19} direction={valueDirection} isCentered>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" isCentered={!isStacked} style={styles.label}>
            {t(`qibla.statistics.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  columns: {flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 14},
  column: {flexGrow: 1, flexShrink: 1},
  divider: {borderStartWidth: 1, borderColor: colors.border},
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  label: {flexShrink: 1},
}));
