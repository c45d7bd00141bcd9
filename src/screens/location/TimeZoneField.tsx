import {useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {FieldFrame, Icon, Text, Touchable, useFieldBoxStyles} from '../../components/ui';
import type {Coordinates} from '../../domain/geography';
import {useLocale} from '../../hooks/useLocale';
import {SIZE} from '../../theme';
import {TimeZoneSheet} from './TimeZoneSheet';
import {useTimeZoneFormatter} from './useTimeZoneFormatter';

interface TimeZoneFieldProps {
  timeZone: string | null;
  /** The position whose nearby zones are suggested. */
  coordinates: Coordinates | null;
  error?: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({
  timeZone,
  coordinates,
  error,
  onChange,
}: TimeZoneFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const {t} = useLocale();
  const formatTimeZone = useTimeZoneFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('location.timeZone.label');
  const value = timeZone === null ? t('location.timeZone.placeholder') : formatTimeZone(timeZone);
  const hasError = error !== undefined;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectZone(selectedZone: string): void {
    onChange(selectedZone);
    setIsSheetOpen(false);
  }

  return (
    <FieldFrame label={label} error={error} hint={t('location.timeZone.hint')}>
      <Touchable
        aria-label={`${label}, ${value}`}
        onPress={openSheet}
        style={[boxStyles.box, hasError && boxStyles.invalidBox, styles.button]}>
        <Icon name="map-clock-outline" color="textMuted" />
        <Text font="medium" color={timeZone === null ? 'textMuted' : 'text'} style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      {isSheetOpen && (
        <TimeZoneSheet
          selectedZone={timeZone}
          coordinates={coordinates}
          onSelect={selectZone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: SIZE.button},
  value: {flex: 1},
});
