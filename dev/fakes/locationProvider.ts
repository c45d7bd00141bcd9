// PLACEHOLDER
import type {LocationProvider} from '../../src/services/locationProvider';
import type {TextStore} from './textStore';

export type FakeLocationProvider = LocationProvider;

export const createFakeLocationProvider: (entries: TextStore) => FakeLocationProvider = () => ({});
