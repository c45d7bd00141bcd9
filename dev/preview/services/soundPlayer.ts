// PLACEHOLDER
import {createFakeSoundPlayer, type FakeSoundPlayer} from '../../fakes/soundPlayer';

export function createPreviewSoundPlayer(): FakeSoundPlayer {
  return createFakeSoundPlayer();
}
