import {useStore} from 'zustand';
import {loadPresetPhrases} from '../../../content/loaders';
import {getCounter, type TasbihCounter} from '../../../domain/tasbih/counter';
import type {TasbihPhrase} from '../../../domain/tasbih/phrase';
import {useAppContext} from '../../../hooks/useAppContext';

/** Subscribes to one value of the active counter, so a tap renders only what it changes. */
export function useCounterValue<Value extends number | boolean>(
  selectValue: (counter: TasbihCounter) => Value,
): Value {
  const {tasbihCounters} = useAppContext().stores;
  return useStore(tasbihCounters, state => selectValue(getCounter(state.data)));
}

export function usePhrases(): {phrases: TasbihPhrase[]; activePhrase: TasbihPhrase} {
  const {stores} = useAppContext();
  const addedPhrases = useStore(stores.tasbihPhrases, state => state.data);
  const activePhraseId = useStore(stores.tasbihCounters, state => state.data.activePhraseId);
  const presets = loadPresetPhrases();
  const phrases = [...addedPhrases, ...presets];
  return {phrases, activePhrase: phrases.find(({id}) => id === activePhraseId) ?? presets[0]};
}
