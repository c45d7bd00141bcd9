import {removeCounter} from '../../domain/tasbih/counter';
import {createDhikrPhrase, type Dhikr, type TasbihPhrase} from '../../domain/tasbih/phrase';
import type {AppContext} from '../appContext';
import {changeCounter} from './tasbihCounter';
import {saveCount} from './tasbihHistory';

export function selectPhrase({stores}: AppContext, activePhraseId: string): void {
  stores.tasbihCounters.updateData(state => ({...state, activePhraseId}));
}

/** Puts `phrase` first and selects it. A phrase that is already present keeps its counter. */
export function addPhrase(context: AppContext, phrase: TasbihPhrase): void {
  context.stores.tasbihPhrases.updateData(phrases => [
    phrase,
    ...phrases.filter(({id}) => id !== phrase.id),
  ]);
  selectPhrase(context, phrase.id);
}

export function openDhikr(context: AppContext, dhikr: Dhikr, target: number): void {
  addPhrase(context, createDhikrPhrase(dhikr));
  changeCounter(context, {target});
}

/** Saves a count in progress to the history first, and keeps the phrase if that fails. */
export async function removePhrase(context: AppContext, phrase: TasbihPhrase): Promise<void> {
  const {tasbihCounters, tasbihPhrases} = context.stores;
  if (await saveCount(context, phrase)) {
    tasbihCounters.updateData(state => removeCounter(state, phrase.id));
    tasbihPhrases.updateData(phrases => phrases.filter(({id}) => id !== phrase.id));
  }
}
