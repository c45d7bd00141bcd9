/** Includes the line separators and the bidirectional embeddings, overrides and isolates. */
export const CONTROL_CHARACTERS = /[\p{Cc}\u2028-\u202E\u2066-\u2069]/gu;

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Wraps another user's text so that its direction cannot reorder the sentence around it. */
export function isolateText(text: string): string {
  return FIRST_STRONG_ISOLATE + text.replace(CONTROL_CHARACTERS, ' ') + POP_DIRECTIONAL_ISOLATE;
}
