// PLACEHOLDER
export type Clipboard = object;
