import path from 'node:path';
import {listBundleErrors} from './checkBundle';

test.each(['dev/fakes/clock.ts', 'node_modules/react-native-web/dist/index.js'])(
  'rejects a bundle that contains %s',
  sourcePath => {
    expect(listBundleErrors([path.resolve(sourcePath)], 1)).toEqual([
      `${sourcePath} is in the release bundle`,
    ]);
  },
);

test('accepts a library’s own directory named dev', () => {
  expect(listBundleErrors([path.resolve('node_modules/library/dev/index.js')], 1)).toEqual([]);
});

test('rejects bytecode from 8 MB', () => {
  expect(listBundleErrors([], 7_999_999)).toHaveLength(0);
  expect(listBundleErrors([], 8_000_000)).toHaveLength(1);
});
