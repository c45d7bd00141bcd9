import {useMemo, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Button, Card, HeroCard, TextField} from '../../components/ui';
import {
  createManualLocation,
  validateCoordinateForm,
  type CoordinateForm,
} from '../../domain/location';
import {MAX_CITY_LABEL_LENGTH, type SavedLocation} from '../../domain/savedLocation';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {TimeZoneField} from './TimeZoneField';
import {useClockReading} from './useClockReading';
import {WorldMap} from './WorldMap';

const AXES = ['latitude', 'longitude'] as const;

/** iOS's numeric keypads have no minus sign. */
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CoordinateEntryProps {
  form: CoordinateForm;
  onChange: (form: CoordinateForm) => void;
  onSubmit: (location: SavedLocation) => void;
}

export function CoordinateEntry({form, onChange, onSubmit}: CoordinateEntryProps): ReactElement {
  const {t} = useLocale();
  const clockReading = useClockReading();
  const isLargeText = useIsLargeText();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {coordinates, timeZone, errors} = useMemo(
    () => validateCoordinateForm(form, clockReading),
    [form, clockReading],
  );
  const visibleErrors = isSubmitted ? errors : {};

  function submitForm(): void {
    setIsSubmitted(true);
    if (coordinates && timeZone !== null && !Object.values(errors).some(Boolean)) {
      onSubmit(createManualLocation({...coordinates, timeZone}, form.name));
    }
  }

  return (
    <>
      <HeroCard gradient="night" pattern="none" style={styles.map}>
        <WorldMap marker={coordinates} />
      </HeroCard>
      <Card style={styles.form}>
        <View style={[styles.form, !isLargeText && styles.row]}>
          {AXES.map(axis => (
            <View key={axis} style={!isLargeText && styles.column}>
              <TextField
                label={t(`location.${axis}.label`)}
                hint={t(`location.${axis}.hint`)}
                error={visibleErrors[axis] && t(`location.${axis}.errors.${visibleErrors[axis]}`)}
                icon={axis}
                direction="ltr"
                keyboardType={SIGNED_DECIMAL_KEYBOARD}
                autoCorrect={false}
                value={form[axis]}
                onChangeText={text => onChange({...form, [axis]: text})}
              />
            </View>
          ))}
        </View>
        <TimeZoneField
          timeZone={timeZone}
          coordinates={coordinates}
          error={visibleErrors.timeZone && t(`location.timeZone.errors.${visibleErrors.timeZone}`)}
          onChange={selectedZone => onChange({...form, timeZone: selectedZone})}
        />
        <TextField
          label={t('location.name.label')}
          hint={t('location.name.hint')}
          error={errors.name && t('location.name.tooLong', {limit: MAX_CITY_LABEL_LENGTH})}
          icon="tag-outline"
          autoCapitalize="words"
          enterKeyHint="done"
          value={form.name}
          onChangeText={name => onChange({...form, name})}
          onSubmitEditing={submitForm}
        />
      </Card>
      <Button label={t('location.save')} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  map: {padding: 0},
  form: {gap: SPACING.md},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
