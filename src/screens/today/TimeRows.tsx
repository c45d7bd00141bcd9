import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import {Badge, Icon, Text, Touchable, type IconName} from '../../components/ui';
import type {NamedTime} from '../../domain/dayPeriod';
import type {TimeName} from '../../domain/prayer';
import type {PrayerSlot} from '../../domain/prayerSlot';
import type {TimeTag} from '../../domain/timeTags';
import {useAppContext} from '../../hooks/useAppContext';
import {useFontScale} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {createThemedStyles, RADIUS, SIZE, SPACING, type ColorName} from '../../theme';
import {useAlertIndicator} from '../alerts/useAlertIndicator';
import {PrayedToggle} from '../tracker/PrayedToggle';

const TIME_ICONS: Record<TimeName, IconName> = {
  fajr: 'weather-sunset-up',
  sunrise: 'weather-sunset',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};

const MAX_TEXT_SCALE = 1.5;
const TOGGLE_WIDTH = 52;
/** Window width, divided by the font scale, below which a row omits its icon and its Now badge. */
const MIN_REGULAR_WIDTH = 340;

interface PrayerRowProps {
  time: NamedTime;
  slot: PrayerSlot;
  tag: TimeTag | null;
  isCurrent: boolean;
  onOpenAlert: (slot: PrayerSlot) => void;
}

/** Returns the width of the widest time, which keeps the alert icons in one column. */
function useTimeColumnWidth(): number {
  const uses24HourClock = useStore(useAppContext().stores.device, state => state.uses24HourClock);
  return (uses24HourClock ? 50 : 76) * Math.min(useFontScale(), MAX_TEXT_SCALE);
}

function useIsNarrowRow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}

export function PrayerRow({time, slot, tag, isCurrent, onOpenAlert}: PrayerRowProps): ReactElement {
  const styles = useStyles();
  const {t, formatTime, formatTimeName} = useLocale();
  const alert = useAlertIndicator(slot);
  const name = formatTimeName(time.name, time.date);
  const clockTime = formatTime(time.instant, usePrayerCalendar());
  const timeColumnWidth = useTimeColumnWidth();
  const isBadgeOmitted = useIsNarrowRow() && tag === 'now';
  const isOfPreviousDate = tag === 'lastNight' || tag === 'tonight';
  const tagLabel = tag && t(`today.tags.${tag}`);

  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      <Touchable
        aria-label={[name, clockTime, tagLabel, alert.label].filter(Boolean).join(', ')}
        onPress={() => onOpenAlert(slot)}
        style={styles.details}>
        <TimeIcon name={time.name} color={isCurrent ? 'primary' : 'textMuted'} />
        <View style={styles.name}>
          <Text size={17} font={isCurrent ? 'bold' : 'medium'} maxScale={MAX_TEXT_SCALE}>
            {name}
          </Text>
          {tagLabel !== null && !isBadgeOmitted && (
            <Badge label={tagLabel} variant={isCurrent ? 'primary' : 'accentTonal'} />
          )}
        </View>
        <Icon name={alert.icon} size={18} color="textMuted" />
        <View style={[styles.clockTime, {minWidth: timeColumnWidth}]}>
          <Text variant="heading" maxScale={MAX_TEXT_SCALE}>
            {clockTime}
          </Text>
        </View>
      </Touchable>
      <View style={styles.toggle}>
        <PrayedToggle slot={slot} name={isOfPreviousDate ? `${name}, ${tagLabel}` : name} />
      </View>
    </View>
  );
}

export function SunriseRow({time}: {time: NamedTime}): ReactElement {
  const styles = useStyles();
  const {formatTime, formatTimeName} = useLocale();
  const name = formatTimeName(time.name, time.date);
  const clockTime = formatTime(time.instant, usePrayerCalendar());
  return (
    <View accessible aria-label={`${name}, ${clockTime}`} style={styles.row}>
      <View style={styles.details}>
        <TimeIcon name={time.name} color="textMuted" />
        <View style={styles.name}>
          <Text size={17} color="textMuted" maxScale={MAX_TEXT_SCALE}>
            {name}
          </Text>
        </View>
        <Text size={17} color="textMuted" maxScale={MAX_TEXT_SCALE}>
          {clockTime}
        </Text>
      </View>
      <View style={styles.toggle} />
    </View>
  );
}

function TimeIcon({name, color}: {name: TimeName; color: ColorName}): ReactElement | null {
  return useIsNarrowRow() ? null : <Icon name={TIME_ICONS[name]} color={color} />;
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.row},
  currentRow: {backgroundColor: colors.primaryTint},
  details: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  clockTime: {alignItems: 'flex-end'},
  toggle: {width: TOGGLE_WIDTH, alignItems: 'center'},
}));
