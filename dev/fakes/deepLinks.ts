import type {DeepLinks} from '../../src/services/deepLinks';
import {createLinkSource} from '../../src/services/native/linkSource';

export interface FakeDeepLinks extends DeepLinks {
  /** Before the app is mounted, `url` becomes the launch URL. */
  openUrl: (url: string) => void;
}

export function createFakeDeepLinks(): FakeDeepLinks {
  const {emitUrl, ...links} = createLinkSource(() => Promise.resolve(null));
  return {...links, openUrl: emitUrl};
}
