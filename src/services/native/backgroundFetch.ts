// PLACEHOLDER
import type {BackgroundFetch} from '../backgroundFetch';

export function createNativeBackgroundFetch(): BackgroundFetch {
  return {};
}
