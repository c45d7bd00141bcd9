import {Linking} from 'react-native';
import type {DeepLinks} from '../deepLinks';
import {createLinkSource} from './linkSource';

export function createNativeDeepLinks(): DeepLinks {
  const links = createLinkSource(() => Linking.getInitialURL());
  Linking.addEventListener('url', ({url}) => links.emitUrl(url));
  return links;
}
