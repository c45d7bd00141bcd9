import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, type ReactElement} from 'react';
import {useAppContext} from '../hooks/useAppContext';
import {startSyncTasks} from '../tasks/startup';
import {PUSHED_SCREENS} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

export function MainNavigator(): ReactElement {
  const context = useAppContext();
  useEffect(() => startSyncTasks(context), [context]);

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(PUSHED_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
