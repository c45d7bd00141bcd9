import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADIUS, SPACING, type GradientName} from '../../theme';
import {StarPattern} from '../artwork/StarPattern';
import {GradientFill} from './GradientFill';

interface HeroCardProps extends ViewProps {
  gradient?: GradientName;
  /** Position of the star pattern. */
  pattern?: 'center' | 'end' | 'none';
  patternSize?: number;
}

/** A gradient card. Its content uses the `onHero` colors. */
export function HeroCard({
  gradient,
  pattern = 'end',
  patternSize = 260,
  style,
  children,
  ...viewProps
}: HeroCardProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <GradientFill gradient={gradient} />
      {pattern !== 'none' && (
        <View style={[StyleSheet.absoluteFill, styles.patternClip]}>
          <View style={styles[pattern]}>
            <StarPattern size={patternSize} />
          </View>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.xl, borderRadius: RADIUS.card, overflow: 'hidden'},
  patternClip: {justifyContent: 'center', overflow: 'hidden'},
  center: {alignSelf: 'center'},
  end: {alignSelf: 'flex-end', marginEnd: -100},
});
