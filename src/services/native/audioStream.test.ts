import {setImmediate as flushPromises} from 'node:timers/promises';
import {Platform} from 'react-native';
import TrackPlayer, {Event, State} from 'react-native-track-player';
import {createNativeAudioStream} from './audioStream';

jest.mock('react-native-track-player', () => {
  const createEnum = () => new Proxy({}, {get: (_, name) => name});
  const methodNames = [
    'addEventListener',
    'load',
    'pause',
    'play',
    'registerPlaybackService',
    'reset',
    'setupPlayer',
    'stop',
    'updateOptions',
  ];
  return {
    __esModule: true,
    default: Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
    AppKilledPlaybackBehavior: createEnum(),
    Capability: createEnum(),
    Event: createEnum(),
    State: createEnum(),
    TrackType: createEnum(),
  };
});

const SOURCE = {url: 'https://stream.invalid/live.m3u8', title: 'Title', subtitle: 'Subtitle'};

let stream;

function createStream(platform) {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(console, 'error').mockImplementation();
  stream = createNativeAudioStream();
}

beforeEach(() => createStream('ios'));

afterEach(async () => {
  stream.stop();
  await flushPromises();
});

async function emitEvent(event, payload) {
  const [, listener] = TrackPlayer.addEventListener.mock.calls.find(([name]) => name === event);
  listener(payload);
  await flushPromises();
}

async function startPlayback() {
  stream.play(SOURCE);
  await flushPromises();
  await emitEvent(Event.PlaybackState, {state: State.Playing});
}

test('registers the playback service on creation', () => {
  expect(TrackPlayer.registerPlaybackService).toHaveBeenCalledTimes(1);
});

test('stop before the first play leaves the player untouched', async () => {
  stream.stop();
  await flushPromises();
  expect(TrackPlayer.setupPlayer).not.toHaveBeenCalled();
  expect(TrackPlayer.reset).not.toHaveBeenCalled();
});

test('loads the source as a live HLS track', async () => {
  await startPlayback();
  expect(TrackPlayer.load).toHaveBeenCalledWith({
    url: SOURCE.url,
    title: 'Title',
    artist: 'Subtitle',
    type: 'HLS',
    isLiveStream: true,
  });
});

test('sets the player up once', async () => {
  await startPlayback();
  stream.stop();
  await startPlayback();
  expect(TrackPlayer.setupPlayer).toHaveBeenCalledTimes(1);
});

test('a failed setup is an error', async () => {
  TrackPlayer.setupPlayer.mockRejectedValueOnce(new Error('Setup failed'));
  await startPlayback();
  expect(stream.getStatus()).toBe('error');
});

test('a stop during setup runs after the pending play', async () => {
  stream.play(SOURCE);
  stream.stop();
  await flushPromises();
  const [playOrder] = TrackPlayer.play.mock.invocationCallOrder;
  expect(TrackPlayer.reset.mock.invocationCallOrder[0]).toBeGreaterThan(playOrder);
});

test.each([
  ['a stall', 'buffering', Event.PlaybackState, {state: State.Buffering}],
  ['a playback error', 'error', Event.PlaybackState, {state: State.Error, error: {}}],
  ['the end of the stream', 'error', Event.PlaybackState, {state: State.Ended}],
  ['a headphone disconnection', 'idle', Event.PlaybackState, {state: State.Paused}],
  ['a call', 'idle', Event.RemoteDuck, {paused: true}],
  ['a notification sound', 'playing', Event.RemoteDuck, {paused: false}],
  ['Stop on the lock screen', 'idle', Event.RemoteStop, undefined],
  ['Pause on the lock screen', 'idle', Event.RemotePause, undefined],
])('%s during playback gives the status %s', async (_, expected, event, payload) => {
  await startPlayback();
  await emitEvent(event, payload);
  expect(stream.getStatus()).toBe(expected);
});

test('the headset button pauses playback on Android', async () => {
  createStream('android');
  await startPlayback();
  await emitEvent(Event.RemotePlayPause);
  expect(stream.getStatus()).toBe('idle');
});

test('adds no listener for RemotePlayPause on iOS', () => {
  const eventNames = TrackPlayer.addEventListener.mock.calls.map(([name]) => name);
  expect(eventNames).not.toContain(Event.RemotePlayPause);
});

test.each([
  ['ios', 'pause'],
  ['android', 'stop'],
])('a remote Pause on %s calls TrackPlayer.%s', async (platform, methodName) => {
  createStream(platform);
  await startPlayback();
  await emitEvent(Event.RemotePause);
  expect(TrackPlayer[methodName]).toHaveBeenCalledTimes(1);
});

test('Play on the lock screen reconnects after Pause', async () => {
  await startPlayback();
  await emitEvent(Event.RemotePause);
  await emitEvent(Event.RemotePlay);
  expect(TrackPlayer.load).toHaveBeenCalledTimes(2);
});

test('a remote Play does not reconnect after stop', async () => {
  await startPlayback();
  await emitEvent(Event.RemoteStop);
  await emitEvent(Event.RemotePlay);
  expect(TrackPlayer.load).toHaveBeenCalledTimes(1);
});
