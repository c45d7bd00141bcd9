import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {StatusMark} from '../../components/StatusMark';
import {Touchable} from '../../components/ui';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {getPrayerStatus, isPrayed} from '../../domain/tracker/prayerStatus';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {useTrackerHistory} from '../../hooks/useTrackerHistory';
import {togglePrayer} from '../../tasks/tracker/togglePrayer';
import {DURATION_MS, SIZE} from '../../theme';

const PULSE_SCALE = 1.25;
const HALF_PULSE = {duration: DURATION_MS.medium / 2};

interface PrayedToggleProps {
  slot: PrayerSlot;
  /** The prayer's name, qualified if the same prayer of another date is also on screen. */
  name: string;
}

export function PrayedToggle({slot, name}: PrayedToggleProps): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const status = getPrayerStatus(useTrackerHistory(), slot);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  function handlePress(): void {
    togglePrayer(context, slot);
    if (!isPrayed(status) && status !== 'upcoming') {
      scale.set(withSequence(withTiming(PULSE_SCALE, HALF_PULSE), withTiming(1, HALF_PULSE)));
    }
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isPrayed(status)}
      aria-label={`${t('tracker.log.toggle', {prayer: name})}, ${t(`tracker.statuses.${status}`)}`}
      onPress={handlePress}
      style={styles.toggle}>
      <Animated.View style={pulseStyle}>
        <StatusMark status={status} />
      </Animated.View>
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
