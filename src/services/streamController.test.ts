import {createStreamController} from './streamController';

const SOURCE = {url: 'https://stream.invalid/live.m3u8', title: 'Title', subtitle: 'Subtitle'};

let player;
let stream;

beforeEach(() => {
  jest.useFakeTimers();
  player = {connect: jest.fn(), disconnect: jest.fn()};
  stream = createStreamController(player);
  stream.play(SOURCE);
});

function getStatusAfter(durationMs) {
  jest.advanceTimersByTime(durationMs);
  return stream.getStatus();
}

test.each([
  [14_999, 'buffering'],
  [15_000, 'error'],
])('a wait of %i ms gives the status %s', (durationMs, expected) => {
  expect(getStatusAfter(durationMs)).toBe(expected);
});

test('a timeout disconnects the player', () => {
  jest.advanceTimersByTime(15_000);
  expect(player.disconnect).toHaveBeenCalledTimes(1);
});

test('playback cancels the timeout', () => {
  stream.reportStatus('playing');
  expect(getStatusAfter(60_000)).toBe('playing');
});

test('a mid-stream stall has a full timeout of its own', () => {
  jest.advanceTimersByTime(10_000);
  stream.reportStatus('playing');
  stream.reportStatus('buffering');
  expect([getStatusAfter(14_999), getStatusAfter(1)]).toEqual(['buffering', 'error']);
});

test('a repeated buffering event does not extend the timeout', () => {
  jest.advanceTimersByTime(10_000);
  stream.reportStatus('buffering');
  expect(getStatusAfter(5000)).toBe('error');
});

test('stop during buffering cancels the timeout', () => {
  stream.stop();
  expect(getStatusAfter(60_000)).toBe('idle');
});

test('an event that arrives after stop is ignored', () => {
  stream.stop();
  stream.reportStatus('playing');
  expect(stream.getStatus()).toBe('idle');
});

test('play while active opens no second connection', () => {
  stream.play(SOURCE);
  expect(player.connect).toHaveBeenCalledTimes(1);
});

test('play after an error reconnects', () => {
  stream.reportStatus('error');
  stream.play(SOURCE);
  expect(player.connect).toHaveBeenCalledTimes(2);
});
