import {listLogRecords, mergeLogRecords} from './logRecords';

const LOCAL_LOG = {id: 'local', status: 'late', loggedAt: 1};
const LOCAL = {'2027-01': Object.freeze({'2027-01-05': Object.freeze({fajr: LOCAL_LOG})})};
const RECORD = {id: 'imported', date: '2027-01-05', prayer: 'asr', status: 'onTime', loggedAt: 2};

test('a log of another prayer joins the phone’s logs of that day', () => {
  expect(listLogRecords(mergeLogRecords(LOCAL, [RECORD]))).toEqual([
    {...LOCAL_LOG, date: '2027-01-05', prayer: 'fajr'},
    RECORD,
  ]);
});

test('the phone’s own log of a date and prayer wins', () => {
  expect(mergeLogRecords(LOCAL, [{...RECORD, prayer: 'fajr'}])).toEqual({});
});

test('of two imported logs of one prayer, the first is kept', () => {
  const merged = mergeLogRecords({}, [RECORD, {...RECORD, id: 'second'}]);
  expect(listLogRecords(merged)).toEqual([RECORD]);
});
