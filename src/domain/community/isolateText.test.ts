import {isolateText} from './isolateText';

test('isolated text cannot end its own isolation', () => {
  expect(isolateText('a\u2069\u202Eb')).toBe('\u2068a  b\u2069');
});
