// PLACEHOLDER
import type {ViewCapture} from '../../src/services/viewCapture';

export type FakeViewCapture = ViewCapture;

export function createFakeViewCapture(): FakeViewCapture {
  return {};
}
