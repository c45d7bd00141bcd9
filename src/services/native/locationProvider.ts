// PLACEHOLDER
import type {LocationProvider} from '../locationProvider';

export function createNativeLocationProvider(): LocationProvider {
  return {};
}
