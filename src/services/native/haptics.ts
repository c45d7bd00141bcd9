import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../haptics';

const FEEDBACK_TYPE_BY_PULSE = {
  light: 'impactLight',
  success: 'notificationSuccess',
  strong: 'impactHeavy',
} as const;

/** By default the library skips every pulse while Android's ringer is silent, as in a mosque. */
const TRIGGER_OPTIONS = {ignoreAndroidSystemSettings: true};

export function createNativeHaptics(): Haptics {
  return {playPulse: pulse => trigger(FEEDBACK_TYPE_BY_PULSE[pulse], TRIGGER_OPTIONS)};
}
