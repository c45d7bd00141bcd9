import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/ui';
import type {TasbihSession} from '../../../domain/tasbih/history';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {useNumberFormat} from '../../../hooks/useNumberFormat';
import {usePrayerCalendar} from '../../../hooks/useSettings';
import {deleteSession} from '../../../tasks/tools/tasbihHistory';
import {SPACING} from '../../../theme';
import {HistoryRow} from '../HistoryRow';

interface SessionRowProps {
  session: TasbihSession;
  newerSession: TasbihSession | undefined;
  olderSession: TasbihSession | undefined;
}

/** Adjacent rows of one date join into a card under that date's heading. */
export function SessionRow({session, newerSession, olderSession}: SessionRowProps): ReactElement {
  const context = useAppContext();
  const {language, formatDate, formatTime} = useLocale();
  const {formatNumber} = useNumberFormat();
  const calendar = usePrayerCalendar();
  const savedAt = new Date(session.savedAt);
  const date = calendar.getDate(savedAt);
  const dateText = formatDate(date, 'dayMonthYear');
  const timeText = formatTime(savedAt, calendar);
  const isOnSameDate = (other: TasbihSession | undefined): boolean =>
    other !== undefined && calendar.getDate(new Date(other.savedAt)) === date;
  const isFirst = !isOnSameDate(newerSession);
  return (
    <>
      {isFirst && (
        <Text role="heading" variant="small" font="bold" color="accentText" style={styles.heading}>
          {dateText}
        </Text>
      )}
      <HistoryRow
        title={session.phrase[language]}
        subtitle={timeText}
        accessibleSubtitle={`${dateText} · ${timeText}`}
        value={formatNumber(session.count)}
        isFirst={isFirst}
        isLast={!isOnSameDate(olderSession)}
        onDelete={() => deleteSession(context, session)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {margin: SPACING.xs, marginBottom: SPACING.sm},
});
