import type {ReactElement} from 'react';
import {StorageGate} from '../../components/StorageGate';
import {EmptyState, StarEmblem} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {FriendsFrame} from './FriendsFrame';
import {GuestView} from './join/GuestView';
import {MemberView} from './MemberView';
import {useMembership} from './useMembership';

export function FriendsScreen(): ReactElement {
  const {t} = useLocale();
  const {services, stores} = useAppContext();
  const membership = useMembership();

  if (!services.communityApi.isConfigured()) {
    return (
      <FriendsFrame>
        <EmptyState
          illustration={<StarEmblem icon="cloud-off-outline" />}
          title={t('friends.unavailable.title')}
          message={t('friends.unavailable.message')}
        />
      </FriendsFrame>
    );
  }
  return (
    <StorageGate requiredStores={[stores.community]}>
      {membership ? (
        <MemberView membership={membership} />
      ) : (
        <FriendsFrame>
          <GuestView />
        </FriendsFrame>
      )}
    </StorageGate>
  );
}
