import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {createNativeSoundPlayer} from './soundPlayer';

jest.mock('react-native-file-access', () => ({
  FileSystem: {exists: async path => /^\/bundle\/(classic|beep)\.caf$/.test(path)},
}));

jest.mock('react-native-sound', () => {
  const MockSound = jest.fn(function (fileName, _basePath, onLoad) {
    this.play = jest.fn();
    this.release = jest.fn();
    Promise.resolve(/^(classic|beep)\./.test(fileName) ? null : {code: -1}).then(onLoad);
  });
  return Object.assign(MockSound, {MAIN_BUNDLE: '/bundle', setCategory: jest.fn()});
});

let player;

beforeEach(() => {
  jest.clearAllMocks();
  player = createNativeSoundPlayer();
});

async function startPlayback() {
  const playback = player.playSound('classic');
  await new Promise(resolve => setTimeout(resolve));
  return {playback, sound: Sound.mock.instances[0]};
}

test.each(['android', 'ios'])('lists only the sounds that the %s build has', async platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(await player.listSounds()).toEqual(['classic', 'beep']);
});

test('releases a sound when it ends', async () => {
  const {playback, sound} = await startPlayback();
  sound.play.mock.lastCall[0](true);
  await playback;
  expect(sound.release).toHaveBeenCalledTimes(1);
});

test('releases a sound when another starts', async () => {
  const {playback, sound} = await startPlayback();
  player.playSound('beep');
  await playback;
  expect(sound.release).toHaveBeenCalledTimes(1);
});

test('never plays a sound that was stopped while it loaded', async () => {
  const playback = player.playSound('classic');
  player.stopSound();
  await playback;
  expect(Sound.mock.instances[0].play).not.toHaveBeenCalled();
});

test('rejects when the sound is absent', async () => {
  await expect(player.playSound('makkah')).rejects.toThrow('"makkah" failed to load');
});
