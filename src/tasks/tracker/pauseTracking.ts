import uuid from 'react-native-uuid';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {upsertPause, type TrackingPause} from '../../domain/tracker/trackingPause';
import type {AppContext} from '../appContext';

export function savePause({stores}: AppContext, pause: TrackingPause): void {
  stores.tracking.updateData(tracking => ({
    ...tracking,
    pauses: upsertPause(tracking.pauses, pause),
  }));
}

export function startPause(context: AppContext, start: PrayerSlot, mutesAlerts: boolean): void {
  savePause(context, {id: uuid.v4(), start, end: null, mutesAlerts});
}

/** Removes `pause` and offers Undo. */
export function removePause(context: AppContext, pause: TrackingPause): void {
  const {t} = context.stores.locale.getState();
  savePause(context, {...pause, end: pause.start});
  context.stores.snackbar.showSnackbar({
    message: t('tracker.pause.removed'),
    action: {label: t('common.undo'), onPress: () => savePause(context, pause)},
  });
}
