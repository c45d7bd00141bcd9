import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useAppContext} from '../hooks/useAppContext';
import {useLoadStatus} from '../hooks/useLoadStatus';
import {useLocale} from '../hooks/useLocale';
import {listLoadableStores, retryStorage} from '../store/loading';
import {createThemedStyles, SPACING} from '../theme';
import {Banner} from './ui';

/** Sits above every screen while a read or write has failed. */
export function StorageFailureBanner(): ReactElement | null {
  const {t} = useLocale();
  const {stores} = useAppContext();
  const hasReadFailure = useLoadStatus(listLoadableStores(stores)) === 'failed';
  const hasWriteFailure = useStore(stores.persistence, state => state.hasUnsavedChanges);
  if (!hasReadFailure && !hasWriteFailure) {
    return null;
  }
  const message = t(hasWriteFailure ? 'common.storage.writeFailure' : 'common.storage.readFailure');
  return <RetryBanner key={message} message={message} onRetry={() => void retryStorage(stores)} />;
}

interface RetryBannerProps {
  message: string;
  onRetry: () => void;
}

function RetryBanner({message, onRetry}: RetryBannerProps): ReactElement | null {
  const {t} = useLocale();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) {
    return null;
  }
  // The negative margin covers the screen's own top inset, which the banner has taken over.
  return (
    <View role="alert" style={[styles.container, {paddingTop: top, marginBottom: -top}]}>
      <Banner
        tone="error"
        icon="database-alert-outline"
        message={message}
        action={{label: t('common.retry'), onPress: onRetry}}
        onDismiss={() => setIsDismissed(true)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {zIndex: 1, padding: SPACING.sm, backgroundColor: colors.background},
}));
