// PLACEHOLDER
import type {Clipboard} from '../clipboard';

export function createNativeClipboard(): Clipboard {
  return {};
}
