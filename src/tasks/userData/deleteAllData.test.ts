import {MEMBER_NAME, MEMBER_SCENARIO} from '../../../dev/scenarios/testIdentities';
import {createTestContext} from '../../../dev/testing/testContext';
import {syncNotifications} from '../alerts/syncNotifications';
import {syncCommunity} from '../community/syncCommunity';
import {playMeccaStream} from '../tools/playMeccaStream';
import {syncWidgets} from '../widgets/syncWidgets';
import {deleteAllData, deleteLocalData} from './deleteAllData';
import {exportBackup} from './exportBackup';

const ALL_DATA = [
  'profile',
  'stream',
  'sound',
  'keychain',
  'storage',
  'files',
  'alerts',
  'widgets',
];

let context;
let services;

async function listRemainingData() {
  const isPresent = {
    profile: services.communityApi.database.accounts.some(
      ({profile}) => profile.displayName === MEMBER_NAME,
    ),
    stream: services.audioStream.getStatus() !== 'idle',
    sound: services.soundPlayer.getPlayingSound() !== null,
    keychain: (await services.secureStorage.getToken()) !== null,
    storage: (await services.keyValueStorage.getAllKeys()).length > 0,
    files: services.documentStore.cachedFiles.size > 0,
    alerts: services.notificationScheduler.listPending().length > 0,
    widgets: services.widgetPublisher.getSnapshot() !== null,
  };
  return ALL_DATA.filter(name => isPresent[name]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestContext(MEMBER_SCENARIO);
  services = context.services;
  playMeccaStream(context);
  services.soundPlayer.playSound('beep');
  await Promise.all([syncNotifications(context), syncWidgets(context), exportBackup(context)]);
});

test('the remote profile and everything on the phone are deleted', async () => {
  expect(await deleteAllData(context)).toEqual({status: 'deleted'});
  expect(await listRemainingData()).toEqual([]);
});

test('nothing is deleted while the server is unreachable', async () => {
  services.communityApi.setAvailability('unreachable');

  expect(await deleteAllData(context)).toEqual({status: 'profileUnconfirmed'});
  expect(await listRemainingData()).toEqual(ALL_DATA);
});

test('nothing is deleted while the token is unreadable', async () => {
  jest.spyOn(services.secureStorage, 'getToken').mockRejectedValueOnce(new Error('Locked'));

  expect(await deleteAllData(context)).toEqual({status: 'profileUnconfirmed'});
  expect(await listRemainingData()).toEqual(ALL_DATA);
});

test('a user without a token can delete everything offline', async () => {
  await services.secureStorage.deleteToken();
  services.networkMonitor.setOnline(false);

  expect(await deleteAllData(context)).toEqual({status: 'deleted'});
});

test('a local deletion leaves only the remote profile', async () => {
  await deleteLocalData(context);

  expect(await listRemainingData()).toEqual(['profile']);
});

test.each([
  ['keychain', 'secureStorage', 'deleteToken', ['keychain']],
  ['storage', 'keyValueStorage', 'clear', ['storage', 'alerts', 'widgets']],
  ['files', 'documentStore', 'clearCachedFiles', ['files']],
  ['alerts', 'notificationScheduler', 'cancelAll', ['alerts']],
  ['widgets', 'widgetPublisher', 'clearSnapshot', ['widgets']],
])(
  'a failure of the %s step is named, and the other steps run',
  async (step, service, method, expected) => {
    jest.spyOn(services[service], method).mockRejectedValue(new Error('Simulated failure'));

    expect(await deleteLocalData(context)).toEqual({status: 'incomplete', failedSteps: [step]});
    expect(await listRemainingData()).toEqual(['profile', ...expected]);
  },
);

test('a response that arrives after the deletion writes nothing', async () => {
  const releaseResponses = services.communityApi.holdResponses();
  const sync = syncCommunity(context);
  await jest.advanceTimersByTimeAsync(0);
  await deleteLocalData(context);
  releaseResponses();
  await sync;
  await context.stores.persistence.flushWrites();

  expect(services.communityApi.requests.getState()).toContain('getInbox');
  expect(await listRemainingData()).toEqual(['profile']);
});

test('a pending Undo is withdrawn', async () => {
  const {snackbar} = context.stores;
  snackbar.showSnackbar({message: 'Removed', action: {label: 'Undo', onPress: jest.fn()}});
  await deleteAllData(context);

  expect(snackbar.getState().snackbar).toBeNull();
});
