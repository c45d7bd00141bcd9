import Share from 'react-native-share';
import type {ShareSheet} from '../shareSheet';

export function createNativeShareSheet(): ShareSheet {
  return {
    shareText: async text => {
      await Share.open({message: text, failOnCancel: false});
    },
    shareFile: async ({uri, mimeType}) => {
      await Share.open({url: uri, type: mimeType, failOnCancel: false});
    },
  };
}
