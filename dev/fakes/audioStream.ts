// PLACEHOLDER
import type {AudioStream} from '../../src/services/audioStream';

export type FakeAudioStream = AudioStream;

export function createFakeAudioStream(): FakeAudioStream {
  return {};
}
