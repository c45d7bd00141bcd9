import type {ReactElement, ReactNode} from 'react';
import {useAppContext} from '../hooks/useAppContext';
import {useLoadStatus} from '../hooks/useLoadStatus';
import {useLocale} from '../hooks/useLocale';
import {retryStorage} from '../store/loading';
import type {LoadableStore} from '../store/persistedStore';
import {EmptyState, LoadingState, StarEmblem} from './ui';

export function StorageFailureState(): ReactElement {
  const {t} = useLocale();
  const {stores} = useAppContext();
  return (
    <EmptyState
      illustration={<StarEmblem icon="database-alert-outline" />}
      title={t('common.storage.readFailureTitle')}
      message={t('common.storage.readFailure')}
      action={{label: t('common.retry'), onPress: () => void retryStorage(stores)}}
    />
  );
}

interface StorageGateProps {
  requiredStores: LoadableStore[];
  failureView?: ReactNode;
  children: ReactNode;
}

/** Renders `children` once `requiredStores` are loaded, and a loading or error state until then. */
export function StorageGate({
  requiredStores,
  failureView = <StorageFailureState />,
  children,
}: StorageGateProps): ReactNode {
  const status = useLoadStatus(requiredStores);
  if (status === 'failed') {
    return failureView;
  }
  return status === 'loading' ? <LoadingState /> : children;
}
