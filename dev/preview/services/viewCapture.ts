// PLACEHOLDER
import {createFakeViewCapture, type FakeViewCapture} from '../../fakes/viewCapture';

export function createPreviewViewCapture(): FakeViewCapture {
  return createFakeViewCapture();
}
