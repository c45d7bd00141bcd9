import {AppState} from 'react-native';
import type {AppLifecycle} from '../appLifecycle';

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    isActive: () => AppState.currentState === 'active',
    subscribe: listener => {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
