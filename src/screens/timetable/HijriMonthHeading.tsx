import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, Text} from '../../components/ui';
import type {HijriDate} from '../../domain/hijri';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, SPACING} from '../../theme';
import {formatHijriMonth} from './formatHijriMonth';

export function HijriMonthHeading({hijriDate}: {hijriDate: HijriDate}): ReactElement {
  const styles = useStyles();
  const {language} = useLocale();
  return (
    <View style={styles.heading}>
      <View style={styles.line} />
      <Icon name="moon-waning-crescent" size={14} color="accentText" />
      <Text role="heading" variant="small" font="bold" color="accentText" style={styles.title}>
        {formatHijriMonth(hijriDate, language)}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm},
  line: {flex: 1, height: 1, backgroundColor: colors.accent},
  title: {flexShrink: 1},
}));
