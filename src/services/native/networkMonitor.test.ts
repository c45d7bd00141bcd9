import NetInfo from '@react-native-community/netinfo';
import {createNativeNetworkMonitor} from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("turns off NetInfo's reachability probe", () => {
  createNativeNetworkMonitor();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const monitor = createNativeNetworkMonitor();
  NetInfo.addEventListener.mock.lastCall[0]({isConnected});
  expect(monitor.isOnline()).toBe(expected);
});
