import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsScreenBlurred} from '../../hooks/useIsScreenBlurred';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, DURATION_MS, SPACING} from '../../theme';
import {SnackbarHost} from './SnackbarHost';

interface OverlayProps {
  alignment: 'center' | 'flex-end';
  /** Called on a press outside the content, Android's back action and iOS's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Sets the overlay that the enclosing modal draws above its own content. */
const SetNestedOverlayContext = createContext<((props: OverlayProps | null) => void) | null>(null);

/**
 * The modal layer of sheets and dialogs, open while mounted. iOS presents one modal per view
 * controller, so a second overlay must be a child of the first, never its sibling or successor.
 * The child shares its parent's modal: if two unmount together, iOS dismisses only the upper one.
 */
export function Overlay(props: OverlayProps): ReactElement | null {
  const setNestedOverlay = useContext(SetNestedOverlayContext);
  // A link can blur the screen. iOS would keep the modal on top; Android would never restore it.
  const isScreenBlurred = useIsScreenBlurred();
  useLayoutEffect(() => {
    setNestedOverlay?.(props);
    return () => setNestedOverlay?.(null);
  }, [setNestedOverlay, props]);
  return setNestedOverlay || isScreenBlurred ? null : <OverlayModal {...props} />;
}

function OverlayModal(props: OverlayProps): ReactElement {
  const styles = useStyles();
  const {direction} = useLocale();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const [nestedOverlay, setNestedOverlay] = useState<OverlayProps | null>(null);
  const {onClose} = nestedOverlay ?? props;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.fill, {direction}]}>
        <SetNestedOverlayContext value={setNestedOverlay}>
          <OverlayLayer {...props} paddingTop={top} isCovered={nestedOverlay !== null} />
        </SetNestedOverlayContext>
        {nestedOverlay && <OverlayLayer {...nestedOverlay} paddingTop={top} isCovered={false} />}
        <SnackbarHost position={{top}} />
      </GestureHandlerRootView>
    </Modal>
  );
}

interface OverlayLayerProps extends OverlayProps {
  paddingTop: number;
  isCovered: boolean;
}

/** Its root is not collapsable, because a flattened view never receives the escape gesture. */
function OverlayLayer({
  alignment,
  onClose,
  paddingTop,
  isCovered,
  children,
}: OverlayLayerProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}>
      <Animated.View entering={FadeIn.duration(DURATION_MS.short)} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <View style={[styles.passThrough, {justifyContent: alignment, paddingTop}]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: {flex: 1},
  scrim: {flex: 1, backgroundColor: colors.scrim},
  passThrough: {flex: 1, pointerEvents: 'box-none'},
}));
