import {parseBackup} from './backupFile';
import fixture from './backupVersion1.fixture.json';

const TEXT = JSON.stringify(fixture, null, 2);

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function parseWithChanges(changes) {
  return parseBackup(JSON.stringify({...fixture, ...changes}));
}

function parseWithEntry(listName, changes) {
  return parseWithChanges({[listName]: [{...fixture[listName][0], ...changes}]});
}

test.each([
  ['as exported', JSON.stringify(fixture)],
  ['with a byte order mark', `\uFEFF${TEXT}`],
  ['with CRLF line endings', `${TEXT}\n`.replaceAll('\n', '\r\n')],
  ['with reordered keys', JSON.stringify(fixture, reverseKeys)],
])('a version 1 backup opens whole %s', (_, text) => {
  expect(parseBackup(text)).toEqual({status: 'valid', backup: fixture});
});

test.each(['', 'date,prayer', 'null', '[]', '{"version":2}'])('the file %j is foreign', text => {
  expect(parseBackup(text)).toEqual({status: 'foreign'});
});

test('a truncated backup is malformed', () => {
  expect(parseBackup(TEXT.slice(0, -1))).toEqual({status: 'malformed'});
});

test('a later version is newer, whatever its shape', () => {
  expect(parseWithChanges({version: 2, prayerLogs: {}})).toEqual({status: 'newer'});
});

test('a missing list is named', () => {
  expect(parseWithChanges({pauses: undefined})).toEqual({status: 'invalidValue', path: 'pauses'});
});

test.each([
  ['prayerLogs', 'status', 'prayed'],
  ['prayerLogs', 'date', '2026-02-30'],
  ['prayerLogs', 'date', '1968-12-31'],
  ['prayerLogs', 'date', '2077-01-01'],
  ['prayerLogs', 'loggedAt', 9e15],
  ['tasbihSessions', 'savedAt', 9e15],
  ['tasbihCounters', 'target', 0],
  ['zakatCalculations', 'createdAt', -9e15],
  ['challengeCompletions', 'id', '9999-01-01'],
])('%s with the %s %j is refused by its path', (listName, field, value) => {
  expect(parseWithEntry(listName, {[field]: value})).toEqual({
    status: 'invalidValue',
    path: `${listName}[0].${field}`,
  });
});

test.each(['1969-01-01', '2076-12-31'])('a log dated %s is valid', date => {
  expect(parseWithEntry('prayerLogs', {date}).status).toBe('valid');
});

test('a start of tracking in the year 1 is refused', () => {
  const trackingStart = {date: '0001-01-01', prayer: 'fajr'};
  expect(parseWithChanges({trackingStart}).path).toBe('trackingStart.date');
});

test('an amount of thousands of digits is refused', () => {
  expect(parseWithEntry('zakatCalculations', {due: '9'.repeat(5000)}).path).toBe(
    'zakatCalculations[0]',
  );
});

test('pauses that add up to centuries are refused', () => {
  const pause = {...fixture.pauses[0], start: {date: '1970-01-01', prayer: 'fajr'}};
  expect(parseWithChanges({pauses: Array(4).fill(pause)}).path).toBe('pauses');
});
