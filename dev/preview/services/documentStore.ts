import type {PickedFile} from '../../../src/services/documentStore';
import {createFakeDocumentStore, type FakeDocumentStore} from '../../fakes/documentStore';

function openFileChooser(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickBrowserFile(maxBytes: number): Promise<PickedFile | null> {
  const file = await openFileChooser();
  if (!file) {
    return null;
  }
  return file.size > maxBytes ? {status: 'tooLarge'} : {status: 'read', text: await file.text()};
}

/** Opens the browser's file chooser unless a scenario has set a file. Cached files are blob URLs. */
export function createPreviewDocumentStore(): FakeDocumentStore {
  const fake = createFakeDocumentStore();
  return {
    ...fake,
    pickTextFile: async maxBytes =>
      (await fake.pickTextFile(maxBytes)) ?? pickBrowserFile(maxBytes),
    writeCachedFile: (fileName, text) => {
      const uri = URL.createObjectURL(new File([text], fileName, {type: 'application/json'}));
      fake.cachedFiles.set(uri, text);
      return Promise.resolve(uri);
    },
    clearCachedFiles: () => {
      [...fake.cachedFiles.keys()].forEach(uri => URL.revokeObjectURL(uri));
      return fake.clearCachedFiles();
    },
  };
}
