import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {Card, Text, Touchable} from '../../../components/ui';
import {roundBearing} from '../../../domain/compass/angles';
import {calculateQiblaBearing, isAtKaaba} from '../../../domain/qibla';
import {useIsLargeText} from '../../../hooks/useFontScale';
import {useLocale} from '../../../hooks/useLocale';
import {useCityLabel, useSavedLocation} from '../../../hooks/useSettings';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';
import {CompassDial} from './dial/CompassDial';
import {KaabaMarker} from './KaabaMarker';

const MAX_DIAL_SIZE = 164;
const MAX_DIAL_WIDTH_RATIO = 0.41;
const MARKER_SIZE = 104;

/** Opens the compass. Its dial has north at the top and reads no sensor. */
export function QiblaCard(): ReactElement {
  const styles = useStyles();
  const {t} = useLocale();
  const navigation = useNavigation();
  const location = useSavedLocation();
  const city = useCityLabel();
  const isStacked = useIsLargeText();
  const dialSize = Math.min(
    Math.round(useWindowDimensions().width * MAX_DIAL_WIDTH_RATIO),
    MAX_DIAL_SIZE,
  );
  const northHeadingDeg = useSharedValue(0);
  const bearingDeg = calculateQiblaBearing(location);
  const hasDirection = !isAtKaaba(location);
  const summary = hasDirection
    ? t('qibla.card.bearing', {degrees: roundBearing(bearingDeg), city})
    : t('qibla.atKaaba.title');

  return (
    <Touchable
      aria-label={t('qibla.card.label', {summary})}
      onPress={() => navigation.navigate('Qibla')}>
      <Card style={[styles.card, isStacked && styles.stackedCard]}>
        <View style={isStacked ? styles.stackedTextColumn : styles.textColumn}>
          <Text variant="headline">{t('qibla.title')}</Text>
          <Text size={15} color="textMuted" isCentered={isStacked}>
            {summary}
          </Text>
          <View style={styles.pill}>
            <Text variant="small" font="bold" color="onPrimary" isCentered>
              {t('qibla.card.open')}
            </Text>
          </View>
        </View>
        {hasDirection ? (
          <CompassDial
            size={dialSize}
            bearingDeg={bearingDeg}
            headingDeg={northHeadingDeg}
            status="turning"
          />
        ) : (
          <KaabaMarker size={MARKER_SIZE} />
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {flexDirection: 'row', alignItems: 'center', paddingVertical: 14, paddingEnd: SPACING.md},
  stackedCard: {flexDirection: 'column-reverse', paddingEnd: SPACING.lg},
  textColumn: {flex: 1, alignItems: 'flex-start', gap: 2},
  stackedTextColumn: {alignSelf: 'stretch', alignItems: 'center'},
  pill: {
    marginTop: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.primary,
  },
}));
