import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {Banner} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLocale} from '../../hooks/useLocale';

/** Without `onRetry`, it appears only while the phone is offline. */
export function ConnectionBanner({onRetry}: {onRetry?: () => void}): ReactNode {
  const {t} = useLocale();
  const isOnline = useIsOnline();
  const {isServerReachable} = useStore(useAppContext().stores.communityConnection);
  const title = t('friends.connection.title');
  if (!isOnline) {
    return (
      <Banner tone="info" icon="wifi-off" title={title} message={t('friends.connection.offline')} />
    );
  }
  if (isServerReachable || !onRetry) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="cloud-off-outline"
      title={title}
      message={t('friends.connection.unreachable')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
