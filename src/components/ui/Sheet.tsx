import {useEffect, type ReactElement, type ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, DURATION_MS, RADIUS, SIZE, SPACING} from '../../theme';
import {HeaderTitles} from './HeaderTitles';
import {IconButton} from './IconButton';
import {Overlay} from './Overlay';

const DISMISS_DRAG_DISTANCE = 80;
const SLIDE_IN = {duration: DURATION_MS.medium, easing: Easing.out(Easing.cubic)};
const SLIDE_OUT = {duration: DURATION_MS.short};

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Actions pinned below the scrolling content. */
  footer?: ReactNode;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. See `Overlay` for the rule on nesting. */
export function Sheet({title, subtitle, footer, onClose, children}: SheetProps): ReactElement {
  const styles = useStyles();
  const {t} = useLocale();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const offsetY = useSharedValue(windowHeight);
  const slideStyle = useAnimatedStyle(() => ({transform: [{translateY: offsetY.get()}]}));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_IN)), [offsetY]);

  const closeSheet = (): void => {
    'worklet';
    offsetY.set(withTiming(windowHeight, SLIDE_OUT, () => scheduleOnRN(onClose)));
  };

  const dragGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: ({translationY}) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: () => {
      if (offsetY.get() > DISMISS_DRAG_DISTANCE) {
        closeSheet();
      } else {
        offsetY.set(withTiming(0, SLIDE_OUT));
      }
    },
  });

  return (
    <Overlay alignment="flex-end" onClose={closeSheet}>
      <Animated.View style={[styles.sheet, {paddingBottom: insets.bottom}, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <HeaderTitles layout="sheet" title={title} subtitle={subtitle} />
              <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
            </View>
          </View>
        </GestureDetector>
        {/* A new title means new content, which starts at the top. */}
        <ScrollView
          key={title}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
