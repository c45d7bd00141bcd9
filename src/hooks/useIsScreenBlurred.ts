import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** Returns false outside a navigator, where `useIsFocused` throws. */
export function useIsScreenBlurred(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() === false);
}
