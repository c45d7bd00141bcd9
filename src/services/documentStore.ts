// PLACEHOLDER
export type DocumentStore = object;
