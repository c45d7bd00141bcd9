import {Fragment, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Banner, Button, Divider, Sheet} from '../../components/ui';
import type {IsoDate} from '../../domain/calendarDate';
import {convertToHijriDate} from '../../domain/hijri';
import {PRAYERS} from '../../domain/prayer';
import {isDateEditable, listUnloggedSlots} from '../../domain/tracker/editWindow';
import {countPrayedSlots, type TrackerHistory} from '../../domain/tracker/prayerStatus';
import {listPausesBetween} from '../../domain/tracker/trackingPause';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {markUnloggedOnTime} from '../../tasks/tracker/editDay';
import {DaySheetRow} from './DaySheetRow';
import {EndPauseSheet} from './EndPauseSheet';
import {appendPastYear} from './trackerFormats';

interface DaySheetProps {
  history: TrackerHistory;
  date: IsoDate;
  onClose: () => void;
}

export function DaySheet({history, date, onClose}: DaySheetProps): ReactElement {
  const {t, formatDate, formatHijriDate} = useLocale();
  const context = useAppContext();
  const hijriDate = formatHijriDate(convertToHijriDate(date, usePrayerCalendar().hijriOffset));
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const today = history.currentSlot.date;
  const isEditable = isDateEditable(date, today);
  const prayedCount = countPrayedSlots(history, date);
  const [pause] = listPausesBetween(history.pauses, date, date);
  const footer = isEditable && (
    <Button
      label={t('tracker.day.markUnlogged')}
      icon="check-all"
      variant="tonal"
      isDisabled={listUnloggedSlots(history, date).length === 0}
      onPress={() => markUnloggedOnTime(context, date)}
    />
  );
  return (
    <Sheet
      title={appendPastYear(formatDate(date, 'weekdayDayMonth'), date, today)}
      subtitle={`${hijriDate} · ${t('tracker.day.prayedCount', {value: prayedCount})}`}
      footer={footer}
      onClose={onClose}>
      {!isEditable && <Banner icon="lock-outline" message={t('tracker.day.readOnly')} />}
      <View>
        {PRAYERS.map((prayer, index) => (
          <Fragment key={prayer}>
            {index > 0 && <Divider />}
            <DaySheetRow history={history} slot={{date, prayer}} />
          </Fragment>
        ))}
      </View>
      {pause && isEditable && (
        <Button
          label={t('tracker.pause.edit')}
          icon="pause-circle-outline"
          variant="text"
          isCompact
          onPress={() => setIsPauseSheetOpen(true)}
        />
      )}
      {pause && isPauseSheetOpen && (
        <EndPauseSheet pause={pause} onClose={() => setIsPauseSheetOpen(false)} />
      )}
    </Sheet>
  );
}
