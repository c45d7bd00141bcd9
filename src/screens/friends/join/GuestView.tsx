import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {EmptyState, LoadingState, StarEmblem} from '../../../components/ui';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {JoinView} from './JoinView';
import {ResumeView} from './ResumeView';

/** Offers Join only if the keychain is empty: joining would overwrite an earlier profile's token. */
export function GuestView(): ReactElement {
  const {t} = useLocale();
  const {services, stores} = useAppContext();
  const {
    data: hasToken,
    status,
    refetch,
  } = useQuery(
    {
      queryKey: ['hasToken'],
      queryFn: async () => (await services.secureStorage.getToken()) !== null,
    },
    stores.queryClient,
  );

  if (status === 'pending') {
    return <LoadingState />;
  }
  if (status === 'error') {
    return (
      <EmptyState
        illustration={<StarEmblem icon="key-alert-outline" />}
        title={t('common.storage.readFailureTitle')}
        message={t('common.storage.readFailure')}
        action={{label: t('common.retry'), onPress: () => void refetch()}}
      />
    );
  }
  return hasToken ? <ResumeView /> : <JoinView />;
}
