// PLACEHOLDER
export type ViewCapture = object;
