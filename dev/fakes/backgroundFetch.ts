// PLACEHOLDER
import type {BackgroundFetch} from '../../src/services/backgroundFetch';

export type FakeBackgroundFetch = BackgroundFetch;

export function createFakeBackgroundFetch(): FakeBackgroundFetch {
  return {};
}
