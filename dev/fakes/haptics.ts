import type {HapticPulse, Haptics} from '../../src/services/haptics';
import {createRecorder, type Recorder} from './recorder';

export interface FakeHaptics extends Haptics {
  pulses: Recorder<HapticPulse>;
}

export function createFakeHaptics(): FakeHaptics {
  const pulses = createRecorder<HapticPulse>();
  return {pulses, playPulse: pulses.append};
}
