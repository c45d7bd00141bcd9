import uuid from 'react-native-uuid';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {upsertPause, type TrackingPause} from '../../domain/tracker/trackingPause';
import type {AppContext} from '../appContext';
import {showUndoSnackbar} from '../showUndoSnackbar';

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
  context.stores.tracking.updateData(tracking => ({
    ...tracking,
    pauses: tracking.pauses.filter(({id}) => id !== pause.id),
  }));
  showUndoSnackbar(context, t('tracker.pause.removed'), () => savePause(context, pause));
}
