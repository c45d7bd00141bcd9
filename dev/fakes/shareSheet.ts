import type {SharedFile, ShareSheet} from '../../src/services/shareSheet';
import {createRecorder, type Recorder} from './recorder';

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: Recorder<string>;
  sharedFiles: Recorder<SharedFile>;
  setFailing: (isFailing: boolean) => void;
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedTexts = createRecorder<string>();
  const sharedFiles = createRecorder<SharedFile>();
  let isFailing = false;

  function shareItem<Item>(recorder: Recorder<Item>, item: Item): Promise<void> {
    if (isFailing) {
      return Promise.reject(new Error('Simulated share sheet failure'));
    }
    recorder.append(item);
    return Promise.resolve();
  }

  return {
    sharedTexts,
    sharedFiles,
    shareText: text => shareItem(sharedTexts, text),
    shareFile: file => shareItem(sharedFiles, file),
    setFailing: nextIsFailing => {
      isFailing = nextIsFailing;
    },
  };
}
