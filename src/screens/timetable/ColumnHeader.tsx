import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GradientFill, Text} from '../../components/ui';
import {TIME_NAMES} from '../../domain/prayer';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {columnStyles, useCellTextProps} from './tableLayout';

/** Hidden from screen readers, since each row's label names its times. */
export function ColumnHeader(): ReactElement {
  const {t} = useLocale();
  const getTextProps = useCellTextProps();
  const textProps = {...getTextProps(11.5), variant: 'caption', font: 'bold'} as const;
  return (
    <View aria-hidden style={[columnStyles.row, styles.header]}>
      <GradientFill />
      <Text {...textProps} color="onHero" style={columnStyles.date}>
        {t('settings.timetable.dayColumn')}
      </Text>
      <Text {...textProps} color="onHeroAccent" style={columnStyles.hijriDay}>
        {t('settings.timetable.hijriColumn')}
      </Text>
      {TIME_NAMES.map(name => (
        <Text key={name} {...textProps} color="onHero" style={columnStyles.time}>
          {t(`common.times.${name}`)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md},
});
