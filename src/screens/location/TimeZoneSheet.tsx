import {useState, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {RadioRow, Sheet, Text} from '../../components/ui';
import {
  findTimeZoneOption,
  getCountryName,
  listNearbyTimeZones,
  searchTimeZones,
  type TimeZoneOption,
} from '../../domain/cities';
import type {Coordinates} from '../../domain/geography';
import {useLocale} from '../../hooks/useLocale';
import {SearchField} from './SearchField';
import {useClockReading} from './useClockReading';
import {useTimeZoneFormatter} from './useTimeZoneFormatter';

const MAX_ROW_COUNT = 15;
/** Share of the window that the results always fill, so that the field stays put during typing. */
const RESULTS_HEIGHT_RATIO = 0.75;

interface TimeZoneSheetProps {
  selectedZone: string | null;
  coordinates: Coordinates | null;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

function listSuggestions(coordinates: Coordinates | null, deviceZone: string): TimeZoneOption[] {
  const nearbyZones = coordinates ? listNearbyTimeZones(coordinates) : [];
  const likelyOptions = [...nearbyZones, deviceZone].flatMap(
    zone => findTimeZoneOption(zone) ?? [],
  );
  return [...new Set([...likelyOptions, ...searchTimeZones('')])];
}

export function TimeZoneSheet({
  selectedZone,
  coordinates,
  onSelect,
  onClose,
}: TimeZoneSheetProps): ReactElement {
  const {t, language} = useLocale();
  const deviceZone = useClockReading().timeZone;
  const formatTimeZone = useTimeZoneFormatter();
  const minHeight = useWindowDimensions().height * RESULTS_HEIGHT_RATIO;
  const [query, setQuery] = useState('');
  const [suggestions] = useState(() => listSuggestions(coordinates, deviceZone));
  const options = query.trim() === '' ? suggestions : searchTimeZones(query);

  return (
    <Sheet title={t('location.timeZone.label')} onClose={onClose}>
      <SearchField label={t('location.timeZone.search')} value={query} onChangeText={setQuery} />
      <View style={{minHeight}}>
        {options.slice(0, MAX_ROW_COUNT).map(({timeZone, countryCode}) => (
          <RadioRow
            key={timeZone}
            title={formatTimeZone(timeZone)}
            subtitle={getCountryName(countryCode, language)}
            isSelected={timeZone === selectedZone}
            onPress={() => onSelect(timeZone)}
          />
        ))}
        {options.length > MAX_ROW_COUNT && (
          <Text variant="small" color="textMuted" isCentered>
            {t('location.timeZone.more')}
          </Text>
        )}
        {options.length === 0 && (
          <Text aria-live="polite" color="textMuted" isCentered>
            {t('location.timeZone.noMatch')}
          </Text>
        )}
      </View>
    </Sheet>
  );
}
