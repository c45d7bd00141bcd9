import manifest from '../../assets/sounds/manifest.json';
import {SOUND_NAMES, type SoundName} from '../../src/domain/alerts/sounds';
import type {SoundPlayer} from '../../src/services/soundPlayer';

export interface FakeSoundPlayer extends SoundPlayer {
  setAvailableSounds: (names: readonly SoundName[]) => void;
  getPlayingSound: () => SoundName | null;
}

const DEFAULT_BUILD_SOUNDS = SOUND_NAMES.filter(name =>
  manifest.some(entry => entry.name === name && entry.distribution !== 'local'),
);

/** A sound plays until `stopSound` is called. */
export function createFakeSoundPlayer(): FakeSoundPlayer {
  let availableSounds: readonly SoundName[] = DEFAULT_BUILD_SOUNDS;
  let playback: {name: SoundName; resolve: () => void} | null = null;

  function stopSound(): void {
    playback?.resolve();
    playback = null;
  }

  return {
    listSounds: () => Promise.resolve(availableSounds),
    playSound: name =>
      new Promise((resolve, reject) => {
        stopSound();
        if (availableSounds.includes(name)) {
          playback = {name, resolve};
        } else {
          reject(new Error(`Sound "${name}" is not in this build`));
        }
      }),
    stopSound,
    setAvailableSounds: names => {
      availableSounds = names;
    },
    getPlayingSound: () => playback?.name ?? null,
  };
}
