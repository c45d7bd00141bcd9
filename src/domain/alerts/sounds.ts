import type {Prayer} from '../prayer';

/** The choices for the adhan sound, in the order they are offered. */
export const ADHAN_SOUNDS = ['makkah', 'madinah', 'alaqsa', 'egypt', 'classic', 'beep'] as const;
export type AdhanSound = (typeof ADHAN_SOUNDS)[number];

/** Each name is also the base name of the sound's native resource file. */
export const SOUND_NAMES = [...ADHAN_SOUNDS, 'fajr'] as const;
export type SoundName = (typeof SOUND_NAMES)[number];

interface SoundChoice {
  adhanSound: AdhanSound;
  usesFajrAdhan: boolean;
}

/** Returns `adhanSound` if this build has it, and otherwise `classic`, which every build has. */
export function resolveAdhanSound(
  adhanSound: AdhanSound,
  availableSounds: readonly SoundName[],
): AdhanSound {
  return adhanSound === 'beep' || availableSounds.includes(adhanSound) ? adhanSound : 'classic';
}

/** Returns the sound that `prayer` plays in adhan mode. */
export function selectAdhan(
  prayer: Prayer,
  {adhanSound, usesFajrAdhan}: SoundChoice,
  availableSounds: readonly SoundName[],
): SoundName {
  return prayer === 'fajr' && usesFajrAdhan && canUseFajrAdhan(adhanSound, availableSounds)
    ? 'fajr'
    : resolveAdhanSound(adhanSound, availableSounds);
}

export function canUseFajrAdhan(
  adhanSound: AdhanSound,
  availableSounds: readonly SoundName[],
): boolean {
  return adhanSound !== 'beep' && availableSounds.includes('fajr');
}
