import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, Touchable} from '../../components/ui';
import {selectGreeting} from '../../domain/companion/greeting';
import {useIsLargeText} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {usePrayerCalendar} from '../../hooks/useSettings';
import {useTrackerHistory} from '../../hooks/useTrackerHistory';
import {SPACING} from '../../theme';
import {formatGreeting} from './formatGreeting';
import {LanternArch} from './LanternArch';

export function GreetingButton({onPress}: {onPress: () => void}): ReactElement {
  const locale = useLocale();
  const isLargeText = useIsLargeText();
  const greeting = selectGreeting(usePrayerCalendar(), useTrackerHistory(), useNow());
  const {title, message} = formatGreeting(greeting, locale);
  return (
    <Touchable
      aria-label={`${title}. ${message} ${locale.t('companion.checkIn.open')}`}
      onPress={onPress}
      style={[styles.greeting, !isLargeText && styles.row]}>
      <LanternArch litPaneCount={greeting.prayedCount} />
      <View style={!isLargeText && styles.textColumn}>
        <Text variant="heading">{title}</Text>
        <Text variant="small" color="textMuted">
          {message}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  greeting: {gap: 14, paddingVertical: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  textColumn: {flex: 1},
});
