import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/ui';
import type {IsoDate} from '../../domain/calendarDate';
import {TIME_NAMES} from '../../domain/prayer';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {SPACING, type ColorName} from '../../theme';

interface TimesGridProps {
  date: IsoDate;
  nameColor: ColorName;
  timeColor: ColorName;
}

/** The six times of `date`, each under its name. */
export function TimesGrid({date, nameColor, timeColor}: TimesGridProps): ReactElement {
  const {formatTime, formatTimeName} = useLocale();
  const calendar = usePrayerCalendar();
  const width = useIsLargeText() ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {TIME_NAMES.map(name => (
        <View key={name} accessible style={{width}}>
          <Text variant="small" color={nameColor} isCentered>
            {formatTimeName(name, date)}
          </Text>
          <Text variant="headline" size={19} color={timeColor} isCentered>
            {formatTime(calendar.getTimes(date)[name], calendar)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md},
});
