import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, IconButton, Text, Touchable} from '../../components/ui';
import {getIslamicDay} from '../../domain/islamicDay';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {useCityLabel, usePrayerCalendar} from '../../hooks/useSettings';
import {SIZE, SPACING} from '../../theme';

export function DateHeader(): ReactElement {
  const {t, formatDate, formatHijriDate} = useLocale();
  const navigation = useNavigation();
  const calendar = usePrayerCalendar();
  const cityLabel = useCityLabel();
  const now = useNow();
  const {hijriDate, isNight} = getIslamicDay(calendar, now);
  const hijriText = formatHijriDate(hijriDate);
  const title = isNight ? t('today.nightOf', {date: hijriText}) : hijriText;
  const subtitle = `${formatDate(calendar.getDate(now), 'weekdayDayMonth')} · ${cityLabel}`;

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${title}, ${subtitle}, ${t('today.openTimetable')}`}
        onPress={() => navigation.navigate('Timetable')}
        style={styles.dates}>
        <View style={styles.titleRow}>
          <Text variant="heading" color="onHero" maxScale={1.3} style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-right" size={18} color="onHeroMuted" />
        </View>
        <Text variant="small" color="onHeroMuted" maxScale={1.3}>
          {subtitle}
        </Text>
      </Touchable>
      <IconButton
        icon="cog-outline"
        variant="onHero"
        label={t('today.openSettings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  dates: {flex: 1, minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.xs},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 2},
  title: {flexShrink: 1},
});
