import {monthLogsSchema} from './prayerLog';

const LOG = {id: 'a', status: 'onTime', loggedAt: 1};

test('a valid month is accepted unchanged', () => {
  const month = {'2027-01-08': {}, '2027-01-09': {fajr: LOG, isha: {...LOG, status: 'missed'}}};
  expect(monthLogsSchema.parse(month)).toEqual(month);
});

test('an impossible date is rejected', () => {
  expect(monthLogsSchema.safeParse({'2027-02-30': {fajr: LOG}}).success).toBe(false);
});

test.each([
  ['a null day', null],
  ['an array as a day', []],
  ['an unknown prayer', {sunrise: LOG}],
  ['a null log', {fajr: null}],
  ['a numeric id', {fajr: {...LOG, id: 1}}],
  ['an unknown status', {fajr: {...LOG, status: 'excused'}}],
  ['a textual timestamp', {fajr: {...LOG, loggedAt: '1'}}],
  ['an unknown field', {fajr: {...LOG, note: ''}}],
])('%s is rejected', (_, day) => {
  expect(monthLogsSchema.safeParse({'2027-01-09': day}).success).toBe(false);
});
