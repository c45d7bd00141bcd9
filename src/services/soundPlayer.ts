import type {SoundName} from '../domain/alerts/sounds';

export interface SoundPlayer {
  /** Returns the sounds that this build contains. */
  listSounds: () => Promise<readonly SoundName[]>;
  /** Stops any other sound and plays `name`. Resolves when it ends or is stopped. */
  playSound: (name: SoundName) => Promise<void>;
  stopSound: () => void;
}
