// PLACEHOLDER
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {StatusMark} from '../../components/StatusMark';
import {Touchable} from '../../components/ui';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {getPrayerStatus, isPrayed} from '../../domain/tracker/prayerStatus';
import {useAppContext} from '../../hooks/useAppContext';
import {useTrackerHistory} from '../../hooks/useTrackerHistory';
import {logPrayer} from '../../tasks/tracker/logPrayer';
import {SIZE} from '../../theme';

interface PrayedToggleProps {
  slot: PrayerSlot;
  /** The prayer's name, qualified if the same prayer of another date is also on screen. */
  name: string;
}

export function PrayedToggle({slot, name}: PrayedToggleProps): ReactElement {
  const context = useAppContext();
  const status = getPrayerStatus(useTrackerHistory(), slot);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPrayed(status)}
      aria-label={`Prayed ${name}`}
      onPress={() => logPrayer(context, slot)}
      style={styles.toggle}>
      <StatusMark status={status} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: SIZE.touchTarget + 8,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
