import {useNavigation} from '@react-navigation/native';
import {getCityLabel} from '../../domain/savedLocation';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {useDeviceLocation} from './useDeviceLocation';

interface LocationRefresh {
  refreshLocation: () => void;
  isRefreshing: boolean;
}

/** Saves the device's position and reports the outcome in a snackbar, with manual entry on failure. */
export function useLocationRefresh(): LocationRefresh {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const {showSnackbar} = useAppContext().stores.snackbar;
  const {requestLocation, isLocating} = useDeviceLocation({
    onSaved: location =>
      showSnackbar({message: t('location.updated', {city: getCityLabel(location, language)})}),
    onFailure: failure =>
      showSnackbar({
        message: t(`location.failures.${failure}.title`),
        action: {
          label: t('location.chooseCity'),
          onPress: () => navigation.navigate('Location', {failure}),
        },
      }),
  });
  return {refreshLocation: requestLocation, isRefreshing: isLocating};
}
