import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {createNativeViewCapture} from './viewCapture';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const VIEW = {};

function captureView(platform, pixelRatio) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  return createNativeViewCapture().capturePng(VIEW, {widthPx: 1080, heightPx: 1350});
}

test.each([
  ['ios', 2, {width: 540, height: 675, result: 'tmpfile'}],
  ['ios', 3, {width: 360, height: 450, result: 'tmpfile'}],
  ['android', 2.625, {width: 1080, height: 1350, result: 'data-uri'}],
])('%s at pixel ratio %d requests %j', async (platform, pixelRatio, expected) => {
  await captureView(platform, pixelRatio);
  expect(captureRef).toHaveBeenLastCalledWith(VIEW, {...expected, format: 'png'});
});

test('an iOS path becomes a file URI', async () => {
  captureRef.mockResolvedValue('/tmp/card.png');
  expect(await captureView('ios', 3)).toBe('file:///tmp/card.png');
});
