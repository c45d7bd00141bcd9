import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useAppContext} from '../hooks/useAppContext';
import {useLoadStatus} from '../hooks/useLoadStatus';
import {useLocale} from '../hooks/useLocale';
import {listLoadableStores, retryStorage} from '../store/loading';
import {SPACING} from '../theme';
import {Banner} from './ui';

/** Floats above every screen while a read or write has failed. */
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
  const {top} = useSafeAreaInsets();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) {
    return null;
  }
  return (
    <View role="alert" style={[styles.floating, {top}]}>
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

const styles = StyleSheet.create({
  floating: {position: 'absolute', width: '100%', padding: SPACING.sm},
});
