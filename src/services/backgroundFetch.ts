// PLACEHOLDER
export type BackgroundFetch = object;
