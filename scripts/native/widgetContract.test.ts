import {createTestSnapshot} from '../../dev/testing/testSnapshot';
import {APP_LINKS} from '../../src/domain/appLinks';
import {widgets as arabicText} from '../../src/i18n/locales/ar/widgets';
import {widgets as englishText} from '../../src/i18n/locales/en/widgets';
import {listCaptures, readText} from './files';
import {ANDROID_MAIN_DIRECTORY, ANDROID_RESOURCE_DIRECTORY} from './paths';

const KOTLIN_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/java/app/awwab/widgets`;

const kotlinModel = readText(`${KOTLIN_DIRECTORY}/WidgetSnapshot.kt`);
const kotlinViews = readText(`${KOTLIN_DIRECTORY}/WidgetViews.kt`);
const swiftModel = readText('ios/AwwabWidgets/WidgetSnapshot.swift');

const logsByMonth = {'2027-01': {'2027-01-09': {fajr: {status: 'onTime'}}}};
const snapshot = JSON.parse(JSON.stringify(createTestSnapshot({logsByMonth})));
const marks = new Set(snapshot.days[0].times.map(({mark}) => mark));
const skies = new Set(snapshot.entries.map(({sky}) => sky));

/** Every other native type is decoded from an object or an array. */
const JSON_TYPE_BY_NATIVE_TYPE = {
  Bool: 'boolean',
  Boolean: 'boolean',
  Double: 'number',
  Int: 'number',
  Long: 'number',
  SkyPhase: 'string',
  String: 'string',
  WidgetMark: 'string',
};

function getDeclarationBody(source, declaration) {
  return source.split(declaration)[1].split('\n}')[0];
}

function listNativeFields(body, fieldPattern) {
  return [...body.matchAll(fieldPattern)].map(
    ({groups}) => `${groups.name}: ${JSON_TYPE_BY_NATIVE_TYPE[groups.type] ?? 'object'}`,
  );
}

describe.each([
  ['WidgetSnapshot', snapshot],
  ['WidgetLabels', snapshot.labels],
  ['WidgetDay', snapshot.days[0]],
  ['WidgetTime', snapshot.days[0].times[0]],
  ['WidgetEntry', snapshot.entries[0]],
])('%s', (typeName, json) => {
  const expectedFields = Object.entries(json).map(([name, value]) => `${name}: ${typeof value}`);

  test('Swift decodes exactly the fields that are written', () => {
    const body = getDeclarationBody(swiftModel, `struct ${typeName}:`);

    expect(listNativeFields(body, /let (?<name>\w+): (?<type>\S+)/g)).toEqual(expectedFields);
  });

  test('Kotlin reads exactly the fields that are written', () => {
    const body = getDeclarationBody(kotlinModel, `class ${typeName}(`);

    expect(listNativeFields(body, /get(?<type>\w+)\("(?<name>\w+)"/g)).toEqual(expectedFields);
  });
});

test.each([
  ['WidgetMark', marks],
  ['SkyPhase', skies],
])('Swift’s %s has a case for each value that is written', (typeName, expectedValues) => {
  const [cases] = listCaptures(getDeclarationBody(swiftModel, `enum ${typeName}:`), /case (.+)/g);

  expect(new Set(cases.split(', '))).toEqual(expectedValues);
});

test.each([
  ['mark', marks],
  ['sky', skies],
])('Kotlin has a drawable for each %s that is written', (fieldName, expectedValues) => {
  const pattern = new RegExp(`-> R\\.drawable\\.widget_${fieldName}_(\\w+)`, 'g');

  expect(new Set(listCaptures(kotlinViews, pattern))).toEqual(expectedValues);
});

test('both platforms accept the version that is written', () => {
  expect(swiftModel).toContain(`supportedSnapshotVersion = ${snapshot.version}\n`);
  expect(kotlinModel).toContain(`SUPPORTED_SNAPSHOT_VERSION = ${snapshot.version}\n`);
});

test('both platforms link to Today', () => {
  expect(readText('ios/AwwabWidgets/WidgetRootView.swift')).toContain(`"${APP_LINKS.Today}"`);
  expect(kotlinViews).toContain(`"${APP_LINKS.Today}"`);
});

test.each([
  [`${ANDROID_RESOURCE_DIRECTORY}/values/strings.xml`, englishText],
  [`${ANDROID_RESOURCE_DIRECTORY}/values-ar/strings.xml`, arabicText],
  ['ios/AwwabWidgets/en.lproj/Localizable.strings', englishText],
  ['ios/AwwabWidgets/ar.lproj/Localizable.strings', arabicText],
])('%s has the same "Open Awwab" text as a snapshot', (filePath, {openTitle, openMessage}) => {
  expect(readText(filePath)).toContain(openTitle);
  expect(readText(filePath)).toContain(openMessage);
});
