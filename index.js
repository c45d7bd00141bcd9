import {AppRegistry} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/services/native';
import {createStores} from './src/store';
import {registerBackgroundHandlers} from './src/tasks/startup';

const services = createNativeServices();
const stores = createStores(services);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} stores={stores} />
    </SafeAreaProvider>
  );
}

registerBackgroundHandlers({services, stores});
AppRegistry.registerComponent(appName, () => Root);
