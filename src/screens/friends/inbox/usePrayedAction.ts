import type {ButtonAction} from '../../../components/ui';
import type {PrayerSlot} from '../../../domain/prayerSlot';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {logPrayer} from '../../../tasks/tracker/logPrayer';

/** The "Prayed" action of a nudge. It does not mark the nudge read: logging sends no request. */
export function usePrayedAction(slot: PrayerSlot): ButtonAction {
  const {t, formatTimeName} = useLocale();
  const context = useAppContext();
  const {showSnackbar} = context.stores.snackbar;
  return {
    label: t('friends.nudge.prayed'),
    onPress: () => {
      if (logPrayer(context, slot) === 'unavailable') {
        showSnackbar({message: t('common.failure')});
        return;
      }
      context.services.haptics.playPulse('success');
      showSnackbar({
        message: t('friends.nudge.logged', {prayer: formatTimeName(slot.prayer, slot.date)}),
      });
    },
  };
}
