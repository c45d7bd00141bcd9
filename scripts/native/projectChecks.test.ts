import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {checkAndroidResources} from './checkAndroidResources';
import {checkIosResources} from './checkIosResources';
import {checkXcodeProject} from './checkXcodeProject';
import {writeText} from './files';
import {ANDROID_MAIN_DIRECTORY, IOS_SOURCE_DIRECTORIES} from './paths';

const COPIED_DIRECTORIES = [
  ANDROID_MAIN_DIRECTORY,
  ...IOS_SOURCE_DIRECTORIES,
  'ios/Awwab.xcodeproj',
  'assets/fonts',
];

let rootDirectory;

function listErrors() {
  return [
    ...checkAndroidResources(`${rootDirectory}/${ANDROID_MAIN_DIRECTORY}`),
    ...checkIosResources([`${rootDirectory}/ios`]),
    ...checkXcodeProject(`${rootDirectory}/ios`),
  ];
}

beforeEach(() => {
  rootDirectory = mkdtempSync(`${tmpdir()}/awwab-native-`);
  for (const directory of COPIED_DIRECTORIES) {
    cpSync(directory, `${rootDirectory}/${directory}`, {recursive: true});
  }
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

test('the unmodified projects have no errors', () => {
  expect(listErrors()).toEqual([]);
});

test.each([
  ['drawable/widget_card', 'android/app/src/main/res/drawable/widget_card.xml'],
  ['layout/widget_day_times', 'android/app/src/main/res/layout/widget_day_times.xml'],
  ['class .MainActivity', 'android/app/src/main/java/app/awwab/MainActivity.kt'],
  ['asset surface', 'ios/Shared/Theme.xcassets/surface.colorset'],
  ['image icon.png', 'ios/Awwab/Images.xcassets/AppIcon.appiconset/icon.png'],
  ['ar.lproj/InfoPlist.strings', 'ios/Awwab/ar.lproj'],
  ['Tajawal-Bold.ttf', 'assets/fonts/Tajawal-Bold.ttf'],
])('reports %s when it is deleted', (expectedText, deletedPath) => {
  rmSync(`${rootDirectory}/${deletedPath}`, {recursive: true});

  expect(listErrors()).toEqual([expect.stringContaining(expectedText)]);
});

test('reports a Swift file that its target does not build', () => {
  writeText(`${rootDirectory}/ios/AwwabWidgets/Extra.swift`, '');

  expect(listErrors()).toEqual(['Extra.swift is in no build phase of target AwwabWidgets']);
});
