import manifest from '../../../assets/sounds/manifest.json';
import type {SoundName} from '../../../src/domain/alerts/sounds';
import {createFakeSoundPlayer, type FakeSoundPlayer} from '../../fakes/soundPlayer';

/** Returns the local file's URL, followed by the upstream recording's if it has one. */
function listSourceUrls(name: SoundName): string[] {
  const entry = manifest.find(candidate => candidate.name === name);
  const directory = entry?.distribution === 'bundled' ? 'bundled' : 'prepared';
  const localUrl = `/assets/assets/sounds/${directory}/android/raw/${name}.ogg`;
  const range = entry?.sourceRange;
  const fragment = range ? `#t=${range.startSec},${range.endSec}` : '';
  return entry?.downloadUrl ? [localUrl, entry.downloadUrl + fragment] : [localUrl];
}

/** Plays the first of `urls` that loads. Resolves on `pause`, which also fires at the end. */
function playFirstSource(audio: HTMLAudioElement, urls: string[]): Promise<void> {
  return new Promise((resolve, reject) => {
    audio.append(...urls.map(src => Object.assign(document.createElement('source'), {src})));
    audio.lastChild?.addEventListener('error', () =>
      reject(new Error(`No audio source loaded: ${urls.join(', ')}`)),
    );
    audio.addEventListener('pause', () => resolve());
    audio.play().catch(reject);
  });
}

export function createPreviewSoundPlayer(): FakeSoundPlayer {
  let playback: {name: SoundName; audio: HTMLAudioElement} | undefined;
  return {
    ...createFakeSoundPlayer(),
    playSound: name => {
      playback?.audio.pause();
      playback = {name, audio: new Audio()};
      return playFirstSource(playback.audio, listSourceUrls(name));
    },
    stopSound: () => playback?.audio.pause(),
    getPlayingSound: () => (playback && !playback.audio.paused ? playback.name : null),
  };
}
