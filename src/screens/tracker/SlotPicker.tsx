import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip, Pager, Text} from '../../components/ui';
import {shiftDate} from '../../domain/calendarDate';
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

  function changeDay(dayOffset: number): void {
    const slots = listDayOptions(dayOffset);
    onChange(slots.find(slot => slot.prayer === value.prayer) ?? slots[0] ?? value);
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
            onPress: () => changeDay(-1),
          }}
          next={{
            label: t('tracker.day.next'),
            isDisabled: listDayOptions(1).length === 0,
            onPress: () => changeDay(1),
          }}
        />
        <View role="radiogroup" aria-label={label} style={styles.prayers}>
          {listDayOptions(0).map(slot => (
            <Chip
              key={slot.prayer}
              label={formatTimeName(slot.prayer, slot.date)}
              isSelected={slot.prayer === value.prayer}
              onPress={() => onChange(slot)}
            />
          ))}
        </View>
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
  prayers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
}));
