import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeroCard} from '../../components/ui';
import {useIsLargeText} from '../../hooks/useFontScale';
import {RADIUS, type GradientName} from '../../theme';

interface StepIllustrationProps {
  gradient: GradientName;
  children: ReactNode;
}

/** A decorative panel that fills the step's free height and crops `children` to it. */
export function StepIllustration({gradient, children}: StepIllustrationProps): ReactElement | null {
  if (useIsLargeText()) {
    return null;
  }
  return (
    <HeroCard
      aria-hidden
      gradient={gradient}
      pattern="center"
      patternSize={420}
      style={styles.panel}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1, minHeight: 104, borderRadius: RADIUS.sheet},
  content: {alignItems: 'center', justifyContent: 'center'},
});
