import {useNavigation, useRoute, type RouteProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {SettingsRoutes} from '../../navigation/routes/settingsRoutes';
import {LocationPicker} from './LocationPicker';

export function LocationScreen(): ReactElement {
  const navigation = useNavigation();
  const {params} = useRoute<RouteProp<SettingsRoutes, 'Location'>>();
  return <LocationPicker initialFailure={params?.failure} onSaved={() => navigation.goBack()} />;
}
