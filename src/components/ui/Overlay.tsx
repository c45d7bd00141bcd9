import type {ReactElement, ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, DURATION_MS, SPACING} from '../../theme';
import {SnackbarHost} from './SnackbarHost';

interface OverlayProps {
  alignment: 'center' | 'flex-end';
  /** Called on a press outside the content, Android's back action and iOS's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal layer of sheets and dialogs, open while mounted. iOS presents one modal per view
 * controller, so a second overlay must be a child of the first, never its sibling or successor.
 */
export function Overlay({alignment, onClose, children}: OverlayProps): ReactElement {
  const styles = useStyles();
  const {direction} = useLocale();
  const top = useSafeAreaInsets().top + SPACING.sm;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.fill, {direction}]}>
        <Animated.View
          entering={FadeIn.duration(DURATION_MS.short)}
          style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.passThrough, {justifyContent: alignment, paddingTop: top}]}>
            {children}
          </View>
        </KeyboardAvoidingView>
        <SnackbarHost position={{top}} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: {flex: 1},
  scrim: {flex: 1, backgroundColor: colors.scrim},
  passThrough: {flex: 1, pointerEvents: 'box-none'},
}));
