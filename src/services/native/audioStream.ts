// PLACEHOLDER
import type {AudioStream} from '../audioStream';

export function createNativeAudioStream(): AudioStream {
  return {};
}
