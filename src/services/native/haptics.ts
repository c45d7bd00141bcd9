import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../haptics';

const FEEDBACK_TYPE_BY_PULSE = {
  light: 'impactLight',
  success: 'notificationSuccess',
  strong: 'impactHeavy',
} as const;

export function createNativeHaptics(): Haptics {
  return {playPulse: pulse => trigger(FEEDBACK_TYPE_BY_PULSE[pulse])};
}
