import type {PrayerCalendar} from '../../domain/prayerCalendar';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {getSlotStart} from '../../domain/prayerTimeline';
import {findCorrection, type Grade} from '../../domain/tracker/grading';
import {isPrayed} from '../../domain/tracker/prayerStatus';
import type {AppContext} from '../appContext';
import {removeLog, setPrayerStatus} from './editDay';
import {writeGradedLog} from './logPrayer';
import {findLog} from './writeLog';

function confirmLog(
  context: AppContext,
  slot: PrayerSlot,
  grade: Grade,
  correction: Grade | null,
): void {
  const {t, formatTimeName} = context.stores.locale.getState();
  const action = correction && {
    label: t(`tracker.log.corrections.${correction}`),
    onPress: (): void => {
      setPrayerStatus(context, slot, correction);
      confirmLog(context, slot, correction, null);
    },
  };
  context.stores.snackbar.showSnackbar({
    message: t(`tracker.log.${grade}`, {prayer: formatTimeName(slot.prayer, slot.date)}),
    action: action ?? undefined,
  });
}

function logWithFeedback(context: AppContext, calendar: PrayerCalendar, slot: PrayerSlot): void {
  const {services, stores} = context;
  const outcome = writeGradedLog(context, slot);
  if (outcome === 'onTime' || outcome === 'late') {
    services.haptics.playPulse('success');
    confirmLog(context, slot, outcome, findCorrection(calendar, slot, services.clock.getNow()));
    return;
  }
  const {t, formatTime, formatTimeName} = stores.locale.getState();
  stores.snackbar.showSnackbar({
    message: t(`tracker.log.${outcome}`, {
      prayer: formatTimeName(slot.prayer, slot.date),
      time: formatTime(getSlotStart(calendar, slot), calendar),
    }),
  });
}

/** Removes the log of a prayed slot. Any other slot, even one marked missed, is logged as prayed now. */
export function togglePrayer(context: AppContext, slot: PrayerSlot): void {
  const calendar = context.stores.prayerCalendar.getState();
  if (!calendar) {
    throw new Error('togglePrayer requires settings.location, which is null');
  }
  const log = findLog(context, slot);
  if (log && isPrayed(log.status)) {
    removeLog(context, slot);
  } else {
    logWithFeedback(context, calendar, slot);
  }
}
