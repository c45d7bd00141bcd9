// PLACEHOLDER
import type {ViewCapture} from '../viewCapture';

export function createNativeViewCapture(): ViewCapture {
  return {};
}
