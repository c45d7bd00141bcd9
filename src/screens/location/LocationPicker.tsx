import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {DiscardGuard} from '../../components/DiscardGuard';
import {Button, Chip, Screen, ScreenHeader} from '../../components/ui';
import type {CoordinateForm} from '../../domain/location';
import type {SavedLocation} from '../../domain/savedLocation';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {useSettings} from '../../hooks/useSettings';
import type {LocationFailure} from '../../services/locationProvider';
import {saveLocation} from '../../tasks/location/saveLocation';
import {SPACING} from '../../theme';
import {CitySearch} from './CitySearch';
import {CoordinateEntry} from './CoordinateEntry';
import {LocationFailureBanner} from './LocationFailureBanner';
import {useDeviceLocation} from './useDeviceLocation';

const ENTRY_MODES = ['city', 'coordinates'] as const;
const EMPTY_FORM: CoordinateForm = {latitude: '', longitude: '', timeZone: null, name: ''};

interface LocationPickerProps {
  /** The failed position read that led here. */
  initialFailure?: LocationFailure;
  onSaved: () => void;
}

/** The page that sets the location by city search, coordinates or the device's position. */
export function LocationPicker({initialFailure, onSaved}: LocationPickerProps): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const navigation = useNavigation();
  const [initialLocation] = useState(useSettings().location);
  const [entryMode, setEntryMode] = useState<(typeof ENTRY_MODES)[number]>('city');
  const [query, setQuery] = useState('');
  const [form, setForm] = useState(EMPTY_FORM);
  const [failure, setFailure] = useState(initialFailure);
  const {requestLocation, isLocating} = useDeviceLocation({
    onSaved: leavePicker,
    onFailure: setFailure,
  });

  function leavePicker(): void {
    setFailure(undefined);
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      onSaved();
    }
  }

  function selectLocation(location: SavedLocation): void {
    saveLocation(context, location);
    leavePicker();
  }

  return (
    <Screen header={<ScreenHeader title={t('location.title')} />}>
      <View role="radiogroup" aria-label={t('location.entryMode')} style={styles.modes}>
        {ENTRY_MODES.map(mode => (
          <Chip
            key={mode}
            label={t(`location.entryModes.${mode}`)}
            isSelected={mode === entryMode}
            onPress={() => setEntryMode(mode)}
          />
        ))}
      </View>
      {entryMode === 'city' ? (
        <CitySearch
          query={query}
          onChangeQuery={setQuery}
          onSelect={selectLocation}
          onEnterCoordinates={() => setEntryMode('coordinates')}>
          {failure && !isLocating && <LocationFailureBanner failure={failure} />}
          <Button
            variant="tonal"
            icon="crosshairs-gps"
            label={t(isLocating ? 'location.locating' : 'location.useDevice')}
            isBusy={isLocating}
            onPress={requestLocation}
          />
        </CitySearch>
      ) : (
        <CoordinateEntry form={form} onChange={setForm} onSubmit={selectLocation} />
      )}
      <DiscardGuard
        localeArea="location"
        hasUnsavedInput={`${form.latitude}${form.longitude}${form.name}` !== ''}
        isSaved={() => context.stores.settings.getData().location !== initialLocation}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
