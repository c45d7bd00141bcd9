import {useState, type ReactElement} from 'react';
import {Button, Sheet} from '../../components/ui';
import {compareSlots} from '../../domain/prayerSlot';
import {getFirstUnexpiredSlot} from '../../domain/prayerTimeline';
import {isDateEditable, listPauseBounds} from '../../domain/tracker/editWindow';
import type {TrackingPause} from '../../domain/tracker/trackingPause';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {useTrackerHistory} from '../../hooks/useTrackerHistory';
import {removePause, savePause} from '../../tasks/tracker/pauseTracking';
import {MuteAlertsRow} from './MuteAlertsRow';
import {SlotPicker} from './SlotPicker';
import {formatPauseStart} from './trackerFormats';

interface EndPauseSheetProps {
  pause: TrackingPause;
  onClose: () => void;
}

/** Ends an open pause, or moves the end of a finished one. */
export function EndPauseSheet({pause, onClose}: EndPauseSheetProps): ReactElement {
  const locale = useLocale();
  const {t} = locale;
  const context = useAppContext();
  const {currentSlot} = useTrackerHistory();
  const resumeSlot = getFirstUnexpiredSlot(usePrayerCalendar(), useNow());
  const hasStarted = compareSlots(pause.start, currentSlot) <= 0;
  const [end, setEnd] = useState(pause.end ?? (hasStarted ? resumeSlot : pause.start));
  const isOpen = pause.end === null;

  function handleSave(): void {
    savePause(context, {...pause, end});
    onClose();
  }

  function handleRemove(): void {
    removePause(context, pause);
    onClose();
  }

  return (
    <Sheet
      title={t(isOpen ? 'tracker.pause.active' : 'tracker.pause.edit')}
      subtitle={formatPauseStart(locale, pause)}
      footer={
        <Button label={t(isOpen ? 'tracker.pause.end' : 'common.save')} onPress={handleSave} />
      }
      onClose={onClose}>
      <SlotPicker
        label={t('tracker.pause.endSlot')}
        options={listPauseBounds(currentSlot).filter(slot => compareSlots(slot, pause.start) >= 0)}
        value={end}
        onChange={setEnd}
      />
      {isOpen && (
        <MuteAlertsRow
          isOn={pause.mutesAlerts}
          onChange={mutesAlerts => savePause(context, {...pause, mutesAlerts})}
        />
      )}
      {isDateEditable(pause.start.date, currentSlot.date) && (
        <Button label={t('tracker.pause.remove')} variant="text" isCompact onPress={handleRemove} />
      )}
    </Sheet>
  );
}
