import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {StatusMark} from '../../components/StatusMark';
import {SegmentedControl, Text} from '../../components/ui';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {getSlotStart} from '../../domain/prayerTimeline';
import {isSlotEditable} from '../../domain/tracker/editWindow';
import {getDayLogs, LOG_STATUSES} from '../../domain/tracker/prayerLog';
import {getPrayerStatus, type TrackerHistory} from '../../domain/tracker/prayerStatus';
import {useAppContext} from '../../hooks/useAppContext';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {removeLog, setPrayerStatus} from '../../tasks/tracker/editDay';
import {SPACING} from '../../theme';

const VARIANT_BY_STATUS = {onTime: 'primary', late: 'accent', missed: 'outlined'} as const;

interface DaySheetRowProps {
  history: TrackerHistory;
  slot: PrayerSlot;
}

export function DaySheetRow({history, slot}: DaySheetRowProps): ReactElement {
  const {t, formatTime, formatTimeName} = useLocale();
  const calendar = usePrayerCalendar();
  const isLargeText = useIsLargeText();
  const status = getPrayerStatus(history, slot);
  const statusText = t(`tracker.statuses.${status}`);
  const time = formatTime(getSlotStart(calendar, slot), calendar);
  const isEditable = isSlotEditable(history, slot);
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      <View style={styles.textColumn}>
        <Text font="bold">{formatTimeName(slot.prayer, slot.date)}</Text>
        {status !== 'upcoming' && (
          <Text variant="caption" color="textMuted">
            {isEditable && status === 'excused' ? `${time} · ${statusText}` : time}
          </Text>
        )}
      </View>
      {isEditable ? (
        <StatusControl history={history} slot={slot} />
      ) : (
        <View style={styles.status}>
          <Text variant="small" color="textMuted" style={styles.textColumn}>
            {status === 'upcoming' ? t('tracker.day.startsAt', {time}) : statusText}
          </Text>
          <StatusMark status={status} />
        </View>
      )}
    </View>
  );
}

/** Pressing the selected status removes the log. */
function StatusControl({history, slot}: DaySheetRowProps): ReactElement {
  const {t, formatTimeName} = useLocale();
  const context = useAppContext();
  const loggedStatus = getDayLogs(history.logsByMonth, slot.date)[slot.prayer]?.status ?? null;
  return (
    <SegmentedControl
      label={formatTimeName(slot.prayer, slot.date)}
      options={LOG_STATUSES.map(value => ({
        value,
        label: t(`tracker.statuses.${value}`),
        selectedVariant: VARIANT_BY_STATUS[value],
      }))}
      value={loggedStatus}
      onChange={status =>
        status === loggedStatus ? removeLog(context, slot) : setPrayerStatus(context, slot, status)
      }
    />
  );
}

const styles = StyleSheet.create({
  container: {minHeight: 60, gap: SPACING.sm, paddingVertical: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  textColumn: {flexShrink: 1},
  status: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
