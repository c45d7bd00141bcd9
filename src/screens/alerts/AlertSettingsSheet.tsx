// PLACEHOLDER
import type {FC} from 'react';
import type {PrayerSlot} from '../../domain/prayerSlot';
export const AlertSettingsSheet: FC<{slot: PrayerSlot; onClose: () => void}> = () => null;
