import {Linking} from 'react-native';
import type {DeepLinks} from '../deepLinks';

export function createNativeDeepLinks(): DeepLinks {
  return {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe: listener => {
      const subscription = Linking.addEventListener('url', ({url}) => listener(url));
      return () => subscription.remove();
    },
  };
}
