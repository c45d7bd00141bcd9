// PLACEHOLDER
export type LocationProvider = object;
