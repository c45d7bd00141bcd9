// PLACEHOLDER
export type SoundPlayer = object;
