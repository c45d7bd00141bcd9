import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeroCard, Text} from '../../components/ui';
import type {AlertMode} from '../../domain/alerts/alertSettings';
import {useIsLargeText} from '../../hooks/useFontScale';
import {SPACING, type GradientName} from '../../theme';
import {Minaret} from './Minaret';

const WAVE_COUNT_BY_MODE = {off: 0, silent: 0, beep: 1, adhan: 3} as const;

interface AlertHeroProps {
  /** Selects the illustration's lights and sound waves. */
  mode: AlertMode;
  gradient?: GradientName;
  children: ReactNode;
}

export function AlertHero({mode, gradient, children}: AlertHeroProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <HeroCard gradient={gradient} pattern="none" style={styles.card}>
      <View accessible aria-live="polite" style={styles.textColumn}>
        {children}
      </View>
      {!isLargeText && (
        <View aria-hidden style={styles.artwork}>
          <Minaret isLit={mode !== 'off'} waveCount={WAVE_COUNT_BY_MODE[mode]} />
        </View>
      )}
    </HeroCard>
  );
}

interface HeroTimeProps {
  label: string;
  time: string;
  detail: string;
}

export function HeroTime({label, time, detail}: HeroTimeProps): ReactElement {
  return (
    <>
      <Text variant="small" color="onHeroMuted">
        {label}
      </Text>
      <Text variant="display" size={36} color="onHero">
        {time}
      </Text>
      <Text variant="small" font="medium" color="onHeroAccent">
        {detail}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: 128, flexDirection: 'row', paddingVertical: 0, paddingEnd: SPACING.lg},
  artwork: {width: '40%', height: 122, alignSelf: 'flex-end'},
  textColumn: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
});
