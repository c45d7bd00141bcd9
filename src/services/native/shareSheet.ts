import Share from 'react-native-share';
import type {ShareSheet} from '../shareSheet';

export function createNativeShareSheet(): ShareSheet {
  return {
    shareText: async text => {
      await Share.open({message: text, failOnCancel: false});
    },
    shareFile: async ({uri, mimeType}) => {
      // Android writes a data URI to a file, and the FileProvider exposes only the internal cache.
      await Share.open({url: uri, type: mimeType, failOnCancel: false, useInternalStorage: true});
    },
  };
}
