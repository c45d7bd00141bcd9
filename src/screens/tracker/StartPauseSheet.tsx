import {useState, type ReactElement} from 'react';
import {Banner, Button, Sheet} from '../../components/ui';
import {listPauseBounds} from '../../domain/tracker/editWindow';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {useTrackerHistory} from '../../hooks/useTrackerHistory';
import {startPause} from '../../tasks/tracker/pauseTracking';
import {MuteAlertsRow} from './MuteAlertsRow';
import {SlotPicker} from './SlotPicker';

export function StartPauseSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const {currentSlot} = useTrackerHistory();
  const [start, setStart] = useState(currentSlot);
  const [mutesAlerts, setMutesAlerts] = useState(false);

  function handleStart(): void {
    startPause(context, start, mutesAlerts);
    context.stores.snackbar.showSnackbar({message: t('tracker.pause.started')});
    onClose();
  }

  return (
    <Sheet
      title={t('tracker.pause.start')}
      subtitle={t('tracker.pause.summary')}
      footer={<Button label={t('tracker.pause.confirmStart')} icon="pause" onPress={handleStart} />}
      onClose={onClose}>
      <Banner tone="info" icon="shield-check-outline" message={t('tracker.pause.explanation')} />
      <SlotPicker
        label={t('tracker.pause.startSlot')}
        options={listPauseBounds(currentSlot)}
        value={start}
        onChange={setStart}
      />
      <MuteAlertsRow isOn={mutesAlerts} onChange={setMutesAlerts} />
    </Sheet>
  );
}
