import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, SIZE, SPACING} from '../../theme';

/** Space kept between a focused field and the keyboard, enough for the field's error text. */
const KEYBOARD_CLEARANCE = 96;

interface ScreenProps {
  header?: ReactNode;
  /** Actions pinned below the content. */
  footer?: ReactNode;
  /** Pass false when the child is its own scroller, such as a FlatList; it then gets no gutter. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The page frame: safe areas, gutters, scrolling and keyboard avoidance. */
export function Screen({header, footer, isScrollable = true, children}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom},
      ]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    backgroundColor: colors.background,
  },
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
