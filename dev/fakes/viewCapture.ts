import type {ViewCapture} from '../../src/services/viewCapture';

export function createFakeViewCapture(): ViewCapture {
  return {
    capturePng: (_view, {widthPx, heightPx}) =>
      Promise.resolve(`file:///capture-${widthPx}x${heightPx}.png`),
  };
}
