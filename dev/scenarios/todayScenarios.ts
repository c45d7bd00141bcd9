import {OSLO, TROMSO} from './locations';
import type {Scenarios} from './scenario';
import {seedEstablishedUser, seedNewUser} from './seeds';

export const TODAY_SCENARIOS: Scenarios = {
  today: {seed: seedEstablishedUser},
  'today-dawn': {now: '2027-01-09T07:10:00Z', seed: seedEstablishedUser},
  'today-friday': {now: '2027-01-08T10:40:00Z', seed: seedEstablishedUser},
  'today-sunset-12-hour': {
    now: '2027-01-09T16:40:00Z',
    configure: fakes => fakes.systemSettings.setPreferences({uses24HourClock: false}),
    seed: seedEstablishedUser,
  },
  'today-after-midnight': {now: '2027-01-10T00:30:00Z', seed: seedEstablishedUser},
  'today-isha-after-midnight': {
    now: '2027-06-22T00:05:00+02:00',
    timeZone: OSLO.timeZone,
    seed: context => seedEstablishedUser(context, {location: OSLO}),
  },
  'today-estimated': {
    now: '2027-06-21T14:00:00+02:00',
    timeZone: TROMSO.timeZone,
    seed: context => seedNewUser(context, TROMSO),
    getAnchorText: t => t('today.estimated'),
  },
  'today-ramadan-night': {now: '2027-02-15T21:17:00Z', seed: seedEstablishedUser},
  'today-ramadan-suhoor': {now: '2027-02-16T04:30:00Z', seed: seedEstablishedUser},
  'today-ramadan-day': {now: '2027-02-16T13:30:00Z', seed: seedEstablishedUser},
  'storage-read-failure': {
    configure: fakes => fakes.keyValueStorage.failReads(),
  },
  'storage-write-failure': {
    seed: seedEstablishedUser,
    steps: async ({services, stores}) => {
      services.keyValueStorage.failWrites();
      stores.settings.changeSettings({});
      await stores.persistence.flushWrites();
    },
  },
};
