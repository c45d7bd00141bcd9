// PLACEHOLDER
import type {IconName} from '../../components/ui';
import type {PrayerSlot} from '../../domain/prayerSlot';

/** Returns the icon and the screen reader's words for the alert mode on a prayer's row. */
export const useAlertIndicator: (slot: PrayerSlot) => {icon: IconName; label: string} = () => ({
  icon: 'volume-high',
  label: 'Alert: adhan',
});
