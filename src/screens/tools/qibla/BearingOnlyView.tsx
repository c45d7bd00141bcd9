import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeroCard, Text} from '../../../components/ui';
import {roundBearing} from '../../../domain/compass/angles';
import {getCompassPoint} from '../../../domain/compass/compassPoint';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';
import {KaabaMarker} from './KaabaMarker';
import {formatDistance} from './qiblaFormats';
import {SignalCard} from './SignalCard';
import {SunCard} from './SunCard';

interface BearingOnlyViewProps {
  reason: 'silent' | 'unavailable' | 'nearPole';
  bearingDeg: number;
  distanceKm: number;
}

/** The Qibla in words, for when there is no heading to drive a needle. */
export function BearingOnlyView({
  reason,
  bearingDeg,
  distanceKm,
}: BearingOnlyViewProps): ReactElement {
  const {t} = useLocale();
  return (
    <>
      <HeroCard accessible pattern="center" patternSize={520} style={styles.hero}>
        <KaabaMarker size={72} />
        <View>
          <Text variant="small" color="onHeroMuted" isCentered>
            {t('qibla.statistics.bearing')}
          </Text>
          <Text variant="display" size={64} color="onHero" direction="ltr" isCentered>
            {`${roundBearing(bearingDeg)}°`}
          </Text>
          <Text variant="headline" color="onHeroAccent" isCentered>
            {t(`qibla.points.${getCompassPoint(bearingDeg)}`)}
          </Text>
        </View>
        <View>
          <Text variant="small" color="onHeroMuted" isCentered>
            {t('qibla.fromTrueNorth')}
          </Text>
          <Text variant="small" color="onHeroMuted" isCentered>
            {t('qibla.distanceToKaaba', {distance: formatDistance(t, distanceKm)})}
          </Text>
        </View>
      </HeroCard>
      <SignalCard status={reason} />
      <SunCard />
    </>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md},
});
