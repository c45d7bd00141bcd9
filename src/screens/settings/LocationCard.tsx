import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, HeroCard, Icon, Text} from '../../components/ui';
import {getCountryName} from '../../domain/cities';
import {formatUtcOffset} from '../../domain/location';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {useCityLabel, usePrayerCalendar, useSavedLocation} from '../../hooks/useSettings';
import {SPACING} from '../../theme';
import {useLocationRefresh} from '../location/useLocationRefresh';

export function LocationCard(): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const {countryCode, source} = useSavedLocation();
  const cityLabel = useCityLabel();
  const utcOffset = formatUtcOffset(usePrayerCalendar().getUtcOffsetMin(useNow()));
  const {refreshLocation, isRefreshing} = useLocationRefresh();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.source}>
        <Icon name="map-marker-outline" size={18} color="onHeroAccent" />
        <Text variant="small" font="medium" color="onHeroAccent" style={styles.shrinkable}>
          {t(`settings.location.sources.${source}`)}
        </Text>
      </View>
      <Text role="heading" variant="title" color="onHero">
        {cityLabel}
      </Text>
      <Text variant="small" color="onHeroMuted">
        {countryCode === null
          ? utcOffset
          : `${getCountryName(countryCode, language)} · ${utcOffset}`}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="accent"
          isCompact
          icon="crosshairs-gps"
          label={t(isRefreshing ? 'location.locating' : 'location.useDevice')}
          isBusy={isRefreshing}
          onPress={refreshLocation}
          style={styles.action}
        />
        <Button
          variant="onHero"
          isCompact
          icon="magnify"
          label={t('location.chooseCity')}
          onPress={() => navigation.navigate('Location')}
          style={styles.action}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: SPACING.lg},
  source: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xs},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.md,
  },
  action: {flexGrow: 1, flexShrink: 1},
  shrinkable: {flexShrink: 1},
});
