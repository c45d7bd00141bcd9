import type {TasbihPhrase} from '../domain/tasbih/phrase';

type PresetPhrases = [TasbihPhrase, ...TasbihPhrase[]];

export function loadPresetPhrases(): PresetPhrases {
  return require('./tasbihPhrases.json') as PresetPhrases;
}
