import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {FriendsScreen} from '../screens/friends/FriendsScreen';
import {GrowScreen} from '../screens/grow/GrowScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import {ToolsScreen} from '../screens/tools/ToolsScreen';
import {TrackerScreen} from '../screens/tracker/TrackerScreen';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';
import {useAppLinks} from './useAppLinks';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  useAppLinks();
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Tracker" component={TrackerScreen} />
      <Tab.Screen name="Grow" component={GrowScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
      <Tab.Screen name="Friends" component={FriendsScreen} />
    </Tab.Navigator>
  );
}
