import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, type ReactElement} from 'react';
import {useAppContext} from '../hooks/useAppContext';
import {startSyncTasks} from '../tasks/startup';
import {PUSHED_SCREENS} from './routes';
import {HERO_OPTIONS, useStackOptions} from './stackOptions';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

export function MainNavigator(): ReactElement {
  const context = useAppContext();
  const stackOptions = useStackOptions();
  useEffect(() => startSyncTasks(context), [context]);

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={({route}) =>
          (getFocusedRouteNameFromRoute(route) ?? 'Today') === 'Today' ? HERO_OPTIONS : {}
        }
      />
      {Object.entries(PUSHED_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
