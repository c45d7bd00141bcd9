import {useEffect, useId, type ReactElement} from 'react';
import {AccessibilityInfo, View, type ViewStyle} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {useAppContext} from '../../hooks/useAppContext';
import type {Snackbar} from '../../store/snackbarStore';
import {CARD_SHADOW, createThemedStyles, DURATION_MS, RADIUS, SIZE, SPACING} from '../../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

/** Draws the snackbar store's message at `position`, unless a newer host is mounted. */
export function SnackbarHost({
  position,
}: {
  position: Pick<ViewStyle, 'top' | 'bottom'>;
}): ReactElement {
  const styles = useStyles();
  const store = useAppContext().stores.snackbar;
  const hostId = useId();
  const snackbar = useStore(store, state =>
    state.hostIds.at(-1) === hostId ? state.snackbar : null,
  );

  useEffect(() => store.registerHost(hostId), [store, hostId]);

  return (
    <View style={[styles.host, position]}>
      {snackbar && <SnackbarView snackbar={snackbar} onDismiss={store.dismissSnackbar} />}
    </View>
  );
}

interface SnackbarViewProps {
  snackbar: Snackbar;
  onDismiss: () => void;
}

function SnackbarView({snackbar, onDismiss}: SnackbarViewProps): ReactElement {
  const styles = useStyles();
  const {message, action} = snackbar;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(onDismiss, snackbar.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [snackbar, onDismiss]);

  return (
    <Animated.View
      entering={FadeIn.duration(DURATION_MS.short)}
      role="status"
      style={styles.snackbar}>
      <Text variant="small" font="medium" color="onHero" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}>
          <Text variant="small" font="bold" color="onHeroAccent" isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  host: {
    position: 'absolute',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.row,
    backgroundColor: colors.inverseSurface,
    boxShadow: CARD_SHADOW,
  },
  message: {flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md},
  action: {
    flexShrink: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
  },
}));
