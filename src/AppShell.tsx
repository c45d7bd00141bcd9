import {useContext, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {StorageFailureBanner} from './components/StorageFailureBanner';
import {StorageGate} from './components/StorageGate';
import {SnackbarHost} from './components/ui';
import {useAppContext} from './hooks/useAppContext';
import {useLocale} from './hooks/useLocale';
import {RootNavigator} from './navigation/RootNavigator';
import {DeletionDialogHost} from './screens/userData/DeletionDialogHost';
import {UnreadableSettingsScreen} from './screens/userData/UnreadableSettingsScreen';
import {COLORS_BY_SCHEME, ColorSchemeContext} from './theme';

/** Distance above the bottom inset that clears the tab bar or a screen's footer button. */
const SNACKBAR_OFFSET = 72;
/** The footers of onboarding have two rows of buttons. */
const ONBOARDING_SNACKBAR_OFFSET = 132;

/** Applies the theme and the layout direction. Direction is a style, so changing it needs no restart. */
export function AppShell(): ReactElement {
  const {stores} = useAppContext();
  const {direction} = useLocale();
  const insets = useSafeAreaInsets();
  const colorScheme = useContext(ColorSchemeContext);
  const backgroundColor = COLORS_BY_SCHEME[colorScheme].background;
  const isOnboarded = useStore(stores.settings, state => state.data.onboarded);
  const snackbarOffset = isOnboarded ? SNACKBAR_OFFSET : ONBOARDING_SNACKBAR_OFFSET;
  return (
    <View style={[styles.shell, {direction, backgroundColor}]}>
      <DeletionDialogHost>
        <StorageGate requiredStores={[stores.settings]} failureView={<UnreadableSettingsScreen />}>
          <StorageFailureBanner />
          <RootNavigator />
        </StorageGate>
      </DeletionDialogHost>
      <SnackbarHost position={{bottom: insets.bottom + snackbarOffset}} />
    </View>
  );
}

const styles = StyleSheet.create({
  shell: {flex: 1},
});
