import type {ViewCapture} from '../../src/services/viewCapture';

export type FakeViewCapture = ViewCapture;

export function createFakeViewCapture(): FakeViewCapture {
  return {
    capturePng: (_view, {widthPx, heightPx}) =>
      Promise.resolve(`file:///capture-${widthPx}x${heightPx}.png`),
  };
}
