import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {CompassTarget} from '../../../domain/compass/qiblaCompass';
import {SPACING} from '../../../theme';
import {BearingOnlyView} from './BearingOnlyView';
import {CompassDial} from './dial/CompassDial';
import {Guidance} from './Guidance';
import {SignalCard} from './SignalCard';
import {StatisticsCard} from './StatisticsCard';
import {useCompass} from './useCompass';
import {useGuidanceAnnouncements} from './useGuidanceAnnouncements';

const MAX_DIAL_SIZE = 440;
const MAX_DIAL_HEIGHT_RATIO = 0.46;

interface CompassViewProps {
  target: CompassTarget;
  distanceKm: number;
  /** False while a screen reader has other content to read, such as the help sheet. */
  shouldAnnounce: boolean;
}

export function CompassView({target, distanceKm, shouldAnnounce}: CompassViewProps): ReactElement {
  const {width, height} = useWindowDimensions();
  const {state, animatedHeadingDeg} = useCompass(target);
  useGuidanceAnnouncements(state, shouldAnnounce);
  const {status, headingDeg, turnDeg} = state;
  const {bearingDeg} = target;

  if (status === 'silent' || status === 'unavailable') {
    return <BearingOnlyView reason={status} bearingDeg={bearingDeg} distanceKm={distanceKm} />;
  }
  const dialSize = Math.min(
    width - 2 * SPACING.md,
    Math.round(height * MAX_DIAL_HEIGHT_RATIO),
    MAX_DIAL_SIZE,
  );
  return (
    <>
      <View style={styles.compass}>
        <Guidance status={status} turnDeg={turnDeg} />
        <View style={styles.dial}>
          <CompassDial
            size={dialSize}
            bearingDeg={bearingDeg}
            headingDeg={animatedHeadingDeg}
            status={status}
          />
        </View>
      </View>
      {/* A small screen shows only the first card without scrolling. */}
      {status === 'interference' && <SignalCard status={status} />}
      <StatisticsCard
        bearingDeg={bearingDeg}
        headingDeg={status === 'starting' ? null : headingDeg}
        distanceKm={distanceKm}
      />
      {status !== 'interference' && <SignalCard status={status} />}
    </>
  );
}

const styles = StyleSheet.create({
  compass: {flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.sm},
  dial: {alignItems: 'center'},
});
