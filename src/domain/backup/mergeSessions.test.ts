import {buildTasbihHistory} from '../../../dev/scenarios/toolSeeds';
import {addSession, listSessions} from '../tasbih/history';
import {mergeSessions} from './mergeSessions';

test('imported sessions are interleaved with the phone’s own, by month and time', () => {
  const expected = buildTasbihHistory(200);
  const sessions = listSessions(expected);
  const local = sessions.filter((_, index) => index % 2 === 0).reduce(addSession, {});

  expect(mergeSessions(local, sessions)).toEqual(expected);
});
