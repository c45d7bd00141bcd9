import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Lantern} from '../../components/artwork/Lantern';
import {HeroCard, Text} from '../../components/ui';
import {getNextSlot} from '../../domain/prayerSlot';
import {getCurrentSlot} from '../../domain/prayerTimeline';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {useCityLabel, usePrayerCalendar} from '../../hooks/useSettings';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

const MIN_WINDOW_HEIGHT_FOR_CLOCK = 640;

/** A drawing of the lock screen as the next prayer starts. */
export function AlertPreview(): ReactElement {
  const styles = useStyles();
  const {t, formatDate, formatTime, formatTimeName} = useLocale();
  const calendar = usePrayerCalendar();
  const cityLabel = useCityLabel();
  const {date, prayer} = getNextSlot(getCurrentSlot(calendar, useNow()));
  const time = formatTime(calendar.getTimes(date)[prayer], calendar);
  const hasClock = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_CLOCK;
  return (
    <View style={styles.stack}>
      {hasClock && (
        <View style={styles.clock}>
          <Text font="medium" color="onHeroMuted" maxScale={1} isCentered>
            {formatDate(date, 'weekdayDayMonth')}
          </Text>
          <Text variant="display" size={60} color="onHero" maxScale={1} isCentered>
            {time}
          </Text>
        </View>
      )}
      <View style={styles.notification}>
        <HeroCard pattern="none" style={styles.appIcon}>
          <Lantern height={40} />
        </HeroCard>
        <View style={styles.textColumn}>
          <Text font="bold" maxScale={1} numberOfLines={1}>
            {t('onboarding.notifications.sample', {prayer: formatTimeName(prayer, date)})}
          </Text>
          <Text variant="small" color="textMuted" maxScale={1} numberOfLines={1}>
            {cityLabel}
          </Text>
        </View>
        <Text variant="caption" color="textMuted" maxScale={1}>
          {time}
        </Text>
      </View>
      <View style={styles.olderNotification} />
      <View style={[styles.olderNotification, styles.oldestNotification]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stack: {width: '88%', maxWidth: 340, alignItems: 'center'},
  clock: {marginBottom: SPACING.lg},
  notification: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  appIcon: {width: 44, alignItems: 'center', padding: 2, borderRadius: 11},
  textColumn: {flex: 1},
  olderNotification: {
    width: '86%',
    height: 9,
    borderBottomLeftRadius: RADIUS.row,
    borderBottomRightRadius: RADIUS.row,
    backgroundColor: colors.surface,
    opacity: 0.5,
  },
  oldestNotification: {width: '72%', opacity: 0.22},
}));
