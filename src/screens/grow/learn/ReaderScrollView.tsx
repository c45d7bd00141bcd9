import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useLocale} from '../../../hooks/useLocale';
import {createThemedStyles, SPACING} from '../../../theme';

interface ReaderScrollViewProps {
  /** Reveals content that is appended below the viewport. */
  scrollsToEndOnResize: boolean;
  children: ReactNode;
}

/** A scroll view under a bar that shows how much of it has been read. */
export function ReaderScrollView({
  scrollsToEndOnResize,
  children,
}: ReaderScrollViewProps): ReactElement {
  const styles = useStyles();
  const transformOrigin = useLocale().direction === 'rtl' ? 'right' : 'left';
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const progress = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(
    ({contentOffset, contentSize, layoutMeasurement}) => {
      const scrollRange = Math.max(1, contentSize.height - layoutMeasurement.height);
      progress.set(clamp(contentOffset.y / scrollRange, 0, 1));
    },
  );
  const fillStyle = useAnimatedStyle(() => ({transform: [{scaleX: progress.get()}]}));

  function handleContentSizeChange(): void {
    if (scrollsToEndOnResize) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <>
      <View aria-hidden style={styles.track}>
        <Animated.View style={[styles.fill, {transformOrigin}, fillStyle]} />
      </View>
      <Animated.ScrollView
        ref={scrollRef}
        onContentSizeChange={handleContentSizeChange}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}>
        {children}
      </Animated.ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {height: 3, backgroundColor: colors.border},
  fill: {flex: 1, backgroundColor: colors.primary},
  content: {gap: SPACING.xl, padding: SPACING.xl, paddingTop: SPACING.lg},
}));
