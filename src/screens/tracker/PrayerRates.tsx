import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/ui';
import {PRAYERS} from '../../domain/prayer';
import type {TrackerSummary} from '../../domain/tracker/trackerSummary';
import {useFontScale} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {TrackerCard} from './TrackerCard';
import {describePercent, formatPercent} from './trackerFormats';

const MAX_TEXT_SCALE = 1.6;
const NAME_WIDTH = 58;
const PERCENT_WIDTH = 38;

export function PrayerRates({summary}: {summary: TrackerSummary}): ReactElement {
  const {t} = useLocale();
  const period = (
    <Text variant="caption" color="textMuted">
      {t('tracker.rates.period')}
    </Text>
  );
  return (
    <TrackerCard title={t('tracker.rates.title')} accessory={period}>
      {PRAYERS.map(prayer => (
        <RateRow
          key={prayer}
          name={t(`common.times.${prayer}`)}
          percent={summary.onTimePercentByPrayer[prayer]}
        />
      ))}
    </TrackerCard>
  );
}

function RateRow({name, percent}: {name: string; percent: number | null}): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const textScale = Math.min(useFontScale(), MAX_TEXT_SCALE);
  return (
    <View accessible aria-label={`${name}: ${describePercent(locale, percent)}`} style={styles.row}>
      <View style={{width: NAME_WIDTH * textScale}}>
        <Text variant="small" font="medium" maxScale={MAX_TEXT_SCALE}>
          {name}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, {width: `${percent ?? 0}%`}]} />
      </View>
      <View style={[styles.percent, {width: PERCENT_WIDTH * textScale}]}>
        <Text variant="small" font="bold" maxScale={MAX_TEXT_SCALE}>
          {formatPercent(locale, percent)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  track: {flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.border},
  fill: {height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary},
  percent: {alignItems: 'flex-end'},
}));
