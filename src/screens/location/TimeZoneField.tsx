import {useState, type ReactElement} from 'react';
import {Keyboard, View} from 'react-native';
import {Icon, Text, Touchable} from '../../components/ui';
import type {Coordinates} from '../../domain/geography';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SIZE, SPACING} from '../../theme';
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
  const styles = useStyles();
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
    <View style={styles.field}>
      <Text aria-hidden variant="small" font="medium" color="textMuted">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}, ${value}`}
        onPress={openSheet}
        style={[styles.box, hasError && styles.invalidBox]}>
        <Icon name="map-clock-outline" color="textMuted" />
        <Text font="medium" color={timeZone === null ? 'textMuted' : 'text'} style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      <Text aria-live="polite" variant="small" color={hasError ? 'error' : 'textMuted'}>
        {error ?? t('location.timeZone.hint')}
      </Text>
      {isSheetOpen && (
        <TimeZoneSheet
          selectedZone={timeZone}
          coordinates={coordinates}
          onSelect={selectZone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  box: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalidBox: {borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}`},
  value: {flex: 1},
}));
