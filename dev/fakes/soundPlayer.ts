// PLACEHOLDER
import type {SoundPlayer} from '../../src/services/soundPlayer';

export type FakeSoundPlayer = SoundPlayer;

export function createFakeSoundPlayer(): FakeSoundPlayer {
  return {};
}
