// PLACEHOLDER
export type AudioStream = object;
