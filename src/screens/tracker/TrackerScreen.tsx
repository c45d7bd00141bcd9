import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {StorageGate} from '../../components/StorageGate';
import {Banner, IconButton, ListRow, ListSection, Screen, TabHeader} from '../../components/ui';
import {shiftDate, type IsoDate} from '../../domain/calendarDate';
import {summarizeHistory} from '../../domain/tracker/trackerSummary';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {useTrackerHistory} from '../../hooks/useTrackerHistory';
import {DaySheet} from './DaySheet';
import {FirstDayHero} from './FirstDayHero';
import {MilestoneCelebration} from './MilestoneCelebration';
import {MonthCalendar} from './MonthCalendar';
import {MonthChart} from './MonthChart';
import {PauseBanner} from './PauseBanner';
import {PrayerRates} from './PrayerRates';
import {StartPauseSheet} from './StartPauseSheet';
import {StreakHero} from './StreakHero';
import {WeekGrid} from './WeekGrid';

export function TrackerScreen(): ReactElement {
  const {t} = useLocale();
  const {stores} = useAppContext();
  const navigation = useNavigation();
  const shareButton = (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={() => navigation.navigate('ShareCard')}
    />
  );
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Tracker')}
          subtitle={t('tracker.subtitle')}
          action={shareButton}
        />
      }>
      <StorageGate requiredStores={[stores.prayerLogs]}>
        <TrackerContent />
      </StorageGate>
    </Screen>
  );
}

function TrackerContent(): ReactElement {
  const {t, formatDate, formatTime} = useLocale();
  const calendar = usePrayerCalendar();
  const history = useTrackerHistory();
  const summary = useMemo(() => summarizeHistory(history), [history]);
  const [openDate, setOpenDate] = useState<IsoDate | null>(null);
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const today = history.currentSlot.date;
  const isAfterMidnight = calendar.getDate(useNow()) > today;
  return (
    <>
      {summary.streakState === 'notStarted' ? (
        <FirstDayHero history={history} />
      ) : (
        <StreakHero summary={summary} />
      )}
      <MilestoneCelebration />
      <PauseBanner />
      {isAfterMidnight && (
        <Banner
          tone="info"
          icon="weather-night"
          message={t('tracker.openUntilFajr', {
            date: formatDate(today, 'weekdayDayMonth'),
            time: formatTime(calendar.getTimes(shiftDate(today, 1)).fajr, calendar),
          })}
        />
      )}
      <WeekGrid history={history} onOpenDay={setOpenDate} />
      <MonthChart
        summary={summary}
        today={today}
        isAfterMidnight={isAfterMidnight}
        onOpenDay={setOpenDate}
      />
      <PrayerRates summary={summary} />
      <MonthCalendar history={history} onOpenDay={setOpenDate} />
      {summary.streakState !== 'paused' && (
        <ListSection>
          <ListRow
            icon="pause-circle-outline"
            title={t('tracker.pause.start')}
            subtitle={t('tracker.pause.summary')}
            onPress={() => setIsPauseSheetOpen(true)}
          />
        </ListSection>
      )}
      {openDate !== null && (
        <DaySheet history={history} date={openDate} onClose={() => setOpenDate(null)} />
      )}
      {isPauseSheetOpen && <StartPauseSheet onClose={() => setIsPauseSheetOpen(false)} />}
    </>
  );
}
