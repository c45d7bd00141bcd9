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
  'ios/scripts',
  'assets/fonts',
];

let rootDirectory;

const CHECKS = {
  android: () => checkAndroidResources(`${rootDirectory}/${ANDROID_MAIN_DIRECTORY}`),
  ios: () => checkIosResources([`${rootDirectory}/ios`]),
  xcode: () => checkXcodeProject(`${rootDirectory}/ios`),
};

beforeEach(() => {
  rootDirectory = mkdtempSync(`${tmpdir()}/awwab-native-`);
  for (const directory of COPIED_DIRECTORIES) {
    cpSync(directory, `${rootDirectory}/${directory}`, {recursive: true});
  }
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

test.each([
  ['android', 'drawable/widget_card', 'android/app/src/main/res/drawable/widget_card.xml'],
  [
    'android',
    'drawable/widget_highlight',
    'android/app/src/main/res/drawable/widget_highlight.xml',
  ],
  ['android', 'class .MainActivity', 'android/app/src/main/java/app/awwab/MainActivity.kt'],
  ['ios', 'asset surface', 'ios/Shared/Theme.xcassets/surface.colorset'],
  ['ios', 'image icon.png', 'ios/Awwab/Images.xcassets/AppIcon.appiconset/icon.png'],
  ['xcode', 'ar.lproj/InfoPlist.strings', 'ios/Awwab/ar.lproj'],
  ['xcode', 'Tajawal-Bold.ttf', 'assets/fonts/Tajawal-Bold.ttf'],
])('the %s check reports %s when it is deleted', (checkName, expectedText, deletedPath) => {
  rmSync(`${rootDirectory}/${deletedPath}`, {recursive: true});

  expect(CHECKS[checkName]()).toEqual([expect.stringContaining(expectedText)]);
});

test('the xcode check reports a Swift file that its target does not build', () => {
  writeText(`${rootDirectory}/ios/AwwabWidgets/Extra.swift`, '');

  expect(CHECKS.xcode()).toEqual(['Extra.swift is in no build phase of target AwwabWidgets']);
});
