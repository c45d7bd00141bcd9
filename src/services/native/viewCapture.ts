import {PixelRatio, Platform, type View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import type {ImageSize, ViewCapture} from '../viewCapture';

/** On iOS, view-shot takes the size in points and returns a path without a scheme. */
async function captureOnIos(view: View, {widthPx, heightPx}: ImageSize): Promise<string> {
  const scale = PixelRatio.get();
  const size = {width: widthPx / scale, height: heightPx / scale};
  return `file://${await captureRef(view, {...size, format: 'png', result: 'tmpfile'})}`;
}

/**
 * On Android, view-shot takes the size in pixels. It may put a temporary file in the external
 * cache, which react-native-share's FileProvider does not expose, so the result is a data URI.
 */
function captureOnAndroid(view: View, {widthPx, heightPx}: ImageSize): Promise<string> {
  return captureRef(view, {width: widthPx, height: heightPx, format: 'png', result: 'data-uri'});
}

export function createNativeViewCapture(): ViewCapture {
  return {capturePng: Platform.OS === 'ios' ? captureOnIos : captureOnAndroid};
}
