import type {Coordinates} from '../../src/domain/geography';
import {LOCATION_FAILURES, type LocationProvider} from '../../src/services/locationProvider';
import type {TextStore} from './textStore';

export const LOCATION_OUTCOMES = ['granted', ...LOCATION_FAILURES] as const;
type LocationOutcome = (typeof LOCATION_OUTCOMES)[number];

export const POSITIONS = {
  London: {latitude: 51.5074, longitude: -0.1278},
  Birmingham: {latitude: 52.4862, longitude: -1.8904},
  Calais: {latitude: 50.9513, longitude: 1.8587},
  Riyadh: {latitude: 24.7136, longitude: 46.6753},
  Jeddah: {latitude: 21.5433, longitude: 39.1728},
  Kaaba: {latitude: 21.4225, longitude: 39.8262},
  Karachi: {latitude: 24.8607, longitude: 67.0011},
  Windsor: {latitude: 42.3149, longitude: -83.0364},
  Tromso: {latitude: 69.6492, longitude: 18.9553},
  Atlantic: {latitude: 45.5, longitude: -30.25},
} satisfies Record<string, Coordinates>;

export interface FakeLocationProvider extends LocationProvider {
  getOutcome: () => LocationOutcome;
  setOutcome: (outcome: LocationOutcome) => void;
  getCoordinates: () => Coordinates;
  setCoordinates: (coordinates: Coordinates) => void;
  /** Returns the number of reads that were allowed to prompt. */
  getPromptCount: () => number;
}

export function createFakeLocationProvider(entries: TextStore): FakeLocationProvider {
  let promptCount = 0;

  function getOutcome(): LocationOutcome {
    return LOCATION_OUTCOMES.find(outcome => outcome === entries.get('outcome')) ?? 'granted';
  }

  function getCoordinates(): Coordinates {
    const json = entries.get('coordinates');
    return json === undefined ? POSITIONS.London : (JSON.parse(json) as Coordinates);
  }

  return {
    readPosition: ({canPrompt}) => {
      if (canPrompt) {
        promptCount += 1;
      }
      const outcome = getOutcome();
      return Promise.resolve(
        outcome === 'granted'
          ? {status: 'located', coordinates: getCoordinates()}
          : {status: outcome},
      );
    },
    getOutcome,
    setOutcome: outcome => entries.set('outcome', outcome),
    getCoordinates,
    setCoordinates: ({latitude, longitude}) =>
      entries.set('coordinates', JSON.stringify({latitude, longitude})),
    getPromptCount: () => promptCount,
  };
}
