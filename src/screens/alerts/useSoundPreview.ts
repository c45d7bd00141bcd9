import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {SoundName} from '../../domain/alerts/sounds';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {reportFailure} from '../../tasks/reportFailure';

export interface SoundPreview {
  playingSound: SoundName | null;
  togglePreview: (name: SoundName) => void;
}

/** Plays one sound at a time, and stops it when the user leaves the screen or the app. */
export function useSoundPreview(): SoundPreview {
  const {t} = useLocale();
  const context = useAppContext();
  const {soundPlayer, appLifecycle} = context.services;
  const [playback, setPlayback] = useState<{name: SoundName} | null>(null);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = appLifecycle.subscribe(() => soundPlayer.stopSound());
      return () => {
        unsubscribe();
        soundPlayer.stopSound();
      };
    }, [appLifecycle, soundPlayer]),
  );

  function startPreview(name: SoundName): void {
    const newPlayback = {name};
    setPlayback(newPlayback);
    soundPlayer
      .playSound(name)
      .catch((error: unknown) => reportFailure(context, error, t('alerts.sound.playFailure')))
      .finally(() => setPlayback(current => (current === newPlayback ? null : current)));
  }

  return {
    playingSound: playback?.name ?? null,
    togglePreview: name => (playback?.name === name ? soundPlayer.stopSound() : startPreview(name)),
  };
}
