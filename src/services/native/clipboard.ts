import SystemClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../clipboard';

export function createNativeClipboard(): Clipboard {
  return {copyText: text => SystemClipboard.setString(text)};
}
