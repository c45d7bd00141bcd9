// PLACEHOLDER
import type {Clipboard} from '../../src/services/clipboard';

export type FakeClipboard = Clipboard;

export function createFakeClipboard(): FakeClipboard {
  return {};
}
