import {z} from 'zod';

export const MAX_PHRASE_LENGTH = 120;

export const phraseNameSchema = z.object({en: z.string(), ar: z.string()});

/** `arabic`, `text` and `source` form a quotation. All three are empty in a phrase that the user typed. */
export const tasbihPhraseSchema = z.object({
  id: z.string(),
  name: phraseNameSchema,
  arabic: z.string(),
  text: z.string(),
  source: z.string(),
});

export type TasbihPhrase = z.infer<typeof tasbihPhraseSchema>;
export type Dhikr = Omit<TasbihPhrase, 'id'>;

type PhraseParseResult = {status: 'valid'; phrase: TasbihPhrase} | {status: 'empty' | 'tooLong'};

/** The id derives from the text, so the same input always reaches the same counter. */
export function parseCustomPhrase(input: string): PhraseParseResult {
  const name = input.replace(/\s+/g, ' ').trim();
  if (name === '') {
    return {status: 'empty'};
  }
  if (name.length > MAX_PHRASE_LENGTH) {
    return {status: 'tooLong'};
  }
  const id = `custom:${name.toLowerCase()}`;
  return {
    status: 'valid',
    phrase: {id, name: {en: name, ar: name}, arabic: '', text: '', source: ''},
  };
}

export function createDhikrPhrase({name, arabic, text, source}: Dhikr): TasbihPhrase {
  return {id: `dhikr:${source}:${name.en}`, name, arabic, text, source};
}
