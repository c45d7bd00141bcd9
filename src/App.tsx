import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {AppearanceProvider} from './AppearanceProvider';
import {AppShell} from './AppShell';
import {AppContextProvider} from './hooks/useAppContext';
import {loadAllStores, loadEssentialStores} from './store/loading';
import type {AppContext} from './tasks/appContext';
import {startDeviceSync} from './tasks/startDeviceSync';

export function App({services, stores}: AppContext): ReactElement {
  const context = useMemo(() => ({services, stores}), [services, stores]);
  const [areEssentialsLoaded, setAreEssentialsLoaded] = useState(false);

  useEffect(() => startDeviceSync(context), [context]);

  useEffect(() => {
    void loadEssentialStores(stores).then(() => setAreEssentialsLoaded(true));
  }, [stores]);

  // The remaining history loads after the first screen has rendered.
  useEffect(() => {
    if (areEssentialsLoaded) {
      void loadAllStores(stores);
    }
  }, [areEssentialsLoaded, stores]);

  return (
    <AppContextProvider value={context}>
      <GestureHandlerRootView>
        <KeyboardProvider preload={false}>
          <AppearanceProvider>{areEssentialsLoaded && <AppShell />}</AppearanceProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppContextProvider>
  );
}
