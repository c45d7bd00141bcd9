import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import Sound from 'react-native-sound';
import {SOUND_NAMES, type SoundName} from '../../domain/alerts/sounds';
import type {SoundPlayer} from '../soundPlayer';

function getFileName(name: SoundName): string {
  return `${name}.${Platform.OS === 'ios' ? 'caf' : 'ogg'}`;
}

/** Resolves with null if the build has no playable resource called `name`. */
function loadSound(name: SoundName): Promise<Sound | null> {
  return new Promise(resolve => {
    const sound: Sound = new Sound(getFileName(name), Sound.MAIN_BUNDLE, (error: unknown) =>
      resolve(error ? null : sound),
    );
  });
}

async function isSoundPresent(name: SoundName): Promise<boolean> {
  // On iOS, loading prepares the audio hardware, which would interrupt other apps' playback.
  if (Platform.OS === 'ios') {
    return FileSystem.exists(`${Sound.MAIN_BUNDLE}/${getFileName(name)}`);
  }
  const sound = await loadSound(name);
  sound?.release();
  return sound !== null;
}

async function detectSounds(): Promise<SoundName[]> {
  const presenceFlags = await Promise.all(SOUND_NAMES.map(isSoundPresent));
  return SOUND_NAMES.filter((_, index) => presenceFlags[index]);
}

async function playUntilAborted(name: SoundName, signal: AbortSignal): Promise<void> {
  // The Playback category is audible with the iPhone's silent switch on.
  Sound.setCategory('Playback');
  const sound = await loadSound(name);
  if (!sound) {
    throw new Error(`Sound resource "${name}" failed to load`);
  }
  try {
    if (!signal.aborted) {
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        sound.play(isSuccess =>
          isSuccess ? resolve() : reject(new Error(`Sound resource "${name}" failed to play`)),
        );
      });
    }
  } finally {
    sound.release();
  }
}

export function createNativeSoundPlayer(): SoundPlayer {
  let availableSounds: SoundName[] | undefined;
  let playback: AbortController | undefined;
  return {
    listSounds: async () => (availableSounds ??= await detectSounds()),
    playSound: name => {
      playback?.abort();
      playback = new AbortController();
      return playUntilAborted(name, playback.signal);
    },
    stopSound: () => playback?.abort(),
  };
}
