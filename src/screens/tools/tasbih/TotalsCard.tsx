import type {ReactElement} from 'react';
import {View} from 'react-native';
import {HeroCard, Text} from '../../../components/ui';
import {calculateTotals, type TasbihSession} from '../../../domain/tasbih/history';
import {useLocale} from '../../../hooks/useLocale';
import {useNow} from '../../../hooks/useNow';
import {useNumberFormat} from '../../../hooks/useNumberFormat';
import {usePrayerCalendar} from '../../../hooks/useSettings';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';
import {HeroFigure} from '../HeroFigure';
import {WeekChart} from './WeekChart';

const RECENT_PERIODS = ['today', 'lastSevenDays'] as const;

export function TotalsCard({sessions}: {sessions: TasbihSession[]}): ReactElement {
  const styles = useStyles();
  const {t} = useLocale();
  const {formatNumber} = useNumberFormat();
  const calendar = usePrayerCalendar();
  const today = calendar.getDate(useNow());
  const totals = calculateTotals(sessions, calendar, today);
  return (
    <HeroCard pattern="center" patternSize={420} style={styles.card}>
      <HeroFigure
        label={t('tasbih.history.totals.allTime')}
        figure={formatNumber(totals.allTime)}
      />
      <WeekChart sessions={sessions} today={today} />
      <View style={styles.periods}>
        {RECENT_PERIODS.map(period => (
          <View key={period} accessible style={styles.period}>
            <Text variant="headline" color="onHero" isCentered>
              {formatNumber(totals[period])}
            </Text>
            <Text variant="small" color="onHero" isCentered>
              {t(`tasbih.history.totals.${period}`)}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: SPACING.md},
  periods: {flexDirection: 'row', gap: SPACING.sm},
  period: {
    flex: 1,
    padding: SPACING.sm,
    borderRadius: RADIUS.row,
    backgroundColor: colors.heroTint,
  },
}));
