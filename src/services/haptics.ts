export type HapticPulse = 'light' | 'success' | 'strong';

export interface Haptics {
  playPulse: (pulse: HapticPulse) => void;
}
