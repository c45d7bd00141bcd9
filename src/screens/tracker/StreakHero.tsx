import type {ReactElement} from 'react';
import {View} from 'react-native';
import {HeroCard, Icon, Text} from '../../components/ui';
import type {TrackerSummary} from '../../domain/tracker/trackerSummary';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';
import {describePercent, formatPercent} from './trackerFormats';

const NOTE_ICONS = {broken: 'weather-sunset-up', paused: 'shield-check-outline'} as const;

export function StreakHero({summary}: {summary: TrackerSummary}): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const {t} = locale;
  const {streaks, streakState, onTimePercent} = summary;
  const unit = t('tracker.streak.unit', {count: streaks.current});
  return (
    <HeroCard gradient={streakState === 'broken' ? 'dawn' : 'day'} style={styles.card}>
      <View style={styles.figures}>
        <View accessible aria-label={`${t('tracker.streak.current')}, ${streaks.current} ${unit}`}>
          <Text variant="small" color="onHeroMuted">
            {t('tracker.streak.current')}
          </Text>
          <View style={styles.current}>
            <Text variant="display" color="onHero">
              {streaks.current}
            </Text>
            <Text size={18} font="medium" color="onHero" maxScale={1.5} style={styles.unit}>
              {unit}
            </Text>
          </View>
        </View>
        <View style={styles.statistics}>
          <Statistic
            value={String(streaks.best)}
            caption={t('tracker.streak.best')}
            label={`${t('tracker.streak.bestLabel')}, ${streaks.best}`}
          />
          <View style={styles.separator} />
          <Statistic
            value={formatPercent(locale, onTimePercent)}
            caption={t('tracker.statuses.onTime')}
            label={`${t('tracker.streak.rateLabel')}, ${describePercent(locale, onTimePercent)}`}
          />
        </View>
      </View>
      {(streakState === 'broken' || streakState === 'paused') && (
        <View style={styles.note}>
          <Icon name={NOTE_ICONS[streakState]} color="onHeroAccent" />
          <Text variant="small" color="onHero" style={styles.noteText}>
            {t(`tracker.streak.${streakState}`)}
          </Text>
        </View>
      )}
    </HeroCard>
  );
}

interface StatisticProps {
  value: string;
  caption: string;
  label: string;
}

function Statistic({value, caption, label}: StatisticProps): ReactElement {
  return (
    <View accessible aria-label={label}>
      <Text variant="headline" size={22} color="onHeroAccent" isCentered>
        {value}
      </Text>
      <Text variant="caption" color="onHero" isCentered>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: SPACING.sm, paddingVertical: SPACING.lg},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  current: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  // Raises the unit to the number's baseline. Native `baseline` alignment ignores Text's Arabic padding.
  unit: {marginBottom: SPACING.sm},
  statistics: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  separator: {width: 1, height: 36, backgroundColor: colors.heroTint},
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.row,
    backgroundColor: colors.heroTint,
  },
  noteText: {flex: 1},
}));
