import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ChipScroller} from '../../components/ChipScroller';
import {Pager, Text} from '../../components/ui';
import {shiftDate} from '../../domain/calendarDate';
import type {Prayer} from '../../domain/prayer';
import type {PrayerSlot} from '../../domain/prayerSlot';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, RADIUS, SPACING} from '../../theme';

interface SlotPickerProps {
  label: string;
  options: PrayerSlot[];
  value: PrayerSlot;
  onChange: (slot: PrayerSlot) => void;
}

export function SlotPicker({label, options, value, onChange}: SlotPickerProps): ReactElement {
  const styles = useStyles();
  const {t, formatDate, formatTimeName} = useLocale();

  function listDayOptions(dayOffset: number): PrayerSlot[] {
    const date = shiftDate(value.date, dayOffset);
    return options.filter(slot => slot.date === date);
  }

  function selectSlot(dayOffset: number, prayer: Prayer): void {
    const slots = listDayOptions(dayOffset);
    onChange(slots.find(slot => slot.prayer === prayer) ?? slots[0] ?? value);
  }

  return (
    <View style={styles.field}>
      <Text variant="small" font="bold" color="accentText">
        {label}
      </Text>
      <View style={styles.picker}>
        <Pager
          title={formatDate(value.date, 'weekdayDayMonth')}
          previous={{
            label: t('tracker.day.previous'),
            isDisabled: listDayOptions(-1).length === 0,
            onPress: () => selectSlot(-1, value.prayer),
          }}
          next={{
            label: t('tracker.day.next'),
            isDisabled: listDayOptions(1).length === 0,
            onPress: () => selectSlot(1, value.prayer),
          }}
        />
        <ChipScroller
          label={label}
          options={listDayOptions(0).map(({prayer, date}) => ({
            value: prayer,
            label: formatTimeName(prayer, date),
          }))}
          value={value.prayer}
          rowStyle={styles.prayers}
          onChange={prayer => selectSlot(0, prayer)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: SPACING.sm},
  picker: {
    padding: SPACING.xs,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  prayers: {justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs},
}));
