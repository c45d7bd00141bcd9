import type {Clipboard} from '../../src/services/clipboard';
import {createRecorder, type Recorder} from './recorder';

export interface FakeClipboard extends Clipboard {
  copiedTexts: Recorder<string>;
}

export function createFakeClipboard(): FakeClipboard {
  const copiedTexts = createRecorder<string>();
  return {copiedTexts, copyText: copiedTexts.append};
}
