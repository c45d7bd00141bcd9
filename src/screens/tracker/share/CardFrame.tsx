import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {StarPattern} from '../../../components/artwork/StarPattern';
import {GradientFill, LeftToRight, Text} from '../../../components/ui';
import type {CardType} from '../../../domain/tracker/shareCard';
import {useLocale} from '../../../hooks/useLocale';
import {ARTWORK_COLORS, RADIUS, SPACING, type GradientName} from '../../../theme';

const CARD_WIDTH = 360;
const CARD_HEIGHT = 450;
/** The largest fraction of the window's height that the preview takes. */
const MAX_HEIGHT_RATIO = 0.51;

const GRADIENT_BY_TYPE: Record<CardType, GradientName> = {
  streak: 'day',
  week: 'night',
  month: 'dawn',
};

interface CardFrameProps {
  /** Receives the view to capture, which is unscaled and has square corners. */
  ref: Ref<View>;
  type: CardType;
  children: ReactNode;
}

/** Lays the card out at a fixed size, so the image is the same on every phone, and scales it to fit. */
export function CardFrame({ref, type, children}: CardFrameProps): ReactElement {
  const {t} = useLocale();
  const {width, height} = useWindowDimensions();
  const scale = Math.min(
    1,
    (width - 2 * SPACING.lg) / CARD_WIDTH,
    (height * MAX_HEIGHT_RATIO) / CARD_HEIGHT,
  );
  return (
    <View style={[styles.preview, {width: CARD_WIDTH * scale, height: CARD_HEIGHT * scale}]}>
      <View style={{transform: [{scale}]}}>
        <View ref={ref} accessible collapsable={false} style={styles.card}>
          <GradientFill gradient={GRADIENT_BY_TYPE[type]} />
          <View style={styles.pattern}>
            <StarPattern size={460} />
          </View>
          <View style={styles.border} />
          <View style={styles.content}>{children}</View>
          <LeftToRight style={styles.wordmark}>
            <Text font="bold" color="onHero" maxScale={1}>
              {t('common.appName', {lng: 'en'})}
            </Text>
            <Text variant="serif" size={22} color="onHeroAccent" maxScale={1}>
              {t('common.appName', {lng: 'ar'})}
            </Text>
          </LeftToRight>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  card: {
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    alignItems: 'center',
    padding: SPACING.xxxl,
    overflow: 'hidden',
  },
  pattern: {position: 'absolute', top: -90},
  border: {
    position: 'absolute',
    inset: 10,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: ARTWORK_COLORS.gold,
    opacity: 0.5,
  },
  content: {flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center'},
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
