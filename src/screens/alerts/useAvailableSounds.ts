import {useEffect, useState} from 'react';
import type {SoundName} from '../../domain/alerts/sounds';
import {useAppContext} from '../../hooks/useAppContext';
import {reportFailure} from '../../tasks/reportFailure';

/** Returns the sounds in this build, or null until they are known. */
export function useAvailableSounds(): readonly SoundName[] | null {
  const context = useAppContext();
  const [sounds, setSounds] = useState<readonly SoundName[] | null>(null);
  useEffect(() => {
    context.services.soundPlayer
      .listSounds()
      .then(setSounds, (error: unknown) => reportFailure(context, error));
  }, [context]);
  return sounds;
}
