import {useEffect, useState} from 'react';
import type {AdhkarSetName, Dua} from '../../../content/types';
import {advancePosition, getStartPosition, type AdhkarPosition} from '../../../domain/grow/adhkar';
import {useAppContext} from '../../../hooks/useAppContext';
import {saveAdhkarSession} from '../../../tasks/grow/saveAdhkarSession';
import {useAdhkarSession} from './useAdhkarSession';

/** A completed count stays on screen this long, so that an extra tap never counts the next dua. */
const ADVANCE_DELAY_MS = 500;

interface AdhkarReader {
  duas: Dua[];
  position: AdhkarPosition;
  countRecitation: () => void;
  selectDua: (duaIndex: number) => void;
}

export function useAdhkarReader(setName: AdhkarSetName): AdhkarReader {
  const context = useAppContext();
  const {duas, currentSlot, position} = useAdhkarSession(setName);
  const [completedPosition, setCompletedPosition] = useState<AdhkarPosition | null>(null);

  useEffect(() => {
    if (!completedPosition) {
      return;
    }
    const timer = setTimeout(() => setCompletedPosition(null), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [completedPosition]);

  function savePosition(nextPosition: AdhkarPosition): void {
    saveAdhkarSession(context, {id: setName, slot: currentSlot, position: nextPosition});
  }

  function countRecitation(): void {
    const dua = duas[position.duaIndex];
    if (!dua || completedPosition) {
      return;
    }
    const nextPosition = advancePosition(position, dua);
    const isDuaComplete = nextPosition.duaIndex > position.duaIndex;
    context.services.haptics.playPulse(isDuaComplete ? 'strong' : 'light');
    setCompletedPosition(isDuaComplete ? {...position, recitationCount: dua.repeatCount} : null);
    savePosition(nextPosition);
  }

  function selectDua(duaIndex: number): void {
    setCompletedPosition(null);
    savePosition(getStartPosition(duaIndex));
  }

  return {duas, position: completedPosition ?? position, countRecitation, selectDua};
}
