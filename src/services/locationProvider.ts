import type {Coordinates} from '../domain/geography';

/** After `denied` the system prompts again; after `blocked` only its settings can grant access. */
export const LOCATION_FAILURES = ['denied', 'blocked', 'unavailable', 'timeout'] as const;
export type LocationFailure = (typeof LOCATION_FAILURES)[number];

export type PositionResult =
  {status: 'located'; coordinates: Coordinates} | {status: LocationFailure};

export interface LocationProvider {
  /** Reads the position once. The permission prompt can appear only if `canPrompt` is true. */
  readPosition: (options: {canPrompt: boolean}) => Promise<PositionResult>;
}
