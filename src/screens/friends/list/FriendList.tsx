import {useState, type ReactElement} from 'react';
import {EmptyState} from '../../../components/ui';
import type {Friend} from '../../../domain/community/friend';
import type {Membership} from '../../../domain/community/membership';
import {useLocale} from '../../../hooks/useLocale';
import {CurrentNudgeBanner} from '../inbox/CurrentNudgeBanner';
import {ListEmblem} from '../ListEmblem';
import {SyncedList} from '../SyncedList';
import {FriendRow} from './FriendRow';
import {FriendSheet} from './FriendSheet';
import {NudgeSheet} from './NudgeSheet';

interface FriendListProps {
  header: ReactElement;
  membership: Membership;
  onAddFriend: () => void;
}

export function FriendList({header, membership, onAddFriend}: FriendListProps): ReactElement {
  const {t} = useLocale();
  // Each sheet keeps its own copy, so it can still show a result after the friend leaves the list.
  const [openedFriend, setOpenedFriend] = useState<Friend | null>(null);
  const [nudgeRecipient, setNudgeRecipient] = useState<Friend | null>(null);
  return (
    <>
      <SyncedList
        items={membership.friends}
        getKey={friend => friend.userId}
        renderRow={friend => (
          <FriendRow friend={friend} onOpen={setOpenedFriend} onNudge={setNudgeRecipient} />
        )}
        header={
          <>
            {header}
            <CurrentNudgeBanner messages={membership.inbox.messages} />
          </>
        }
        emptyState={
          <EmptyState
            illustration={<ListEmblem icon="account-heart-outline" />}
            title={t('friends.list.emptyTitle')}
            message={t('friends.list.emptyMessage')}
            action={{label: t('friends.list.emptyAction'), onPress: onAddFriend}}
          />
        }
      />
      {openedFriend && <FriendSheet friend={openedFriend} onClose={() => setOpenedFriend(null)} />}
      {nudgeRecipient && (
        <NudgeSheet friend={nudgeRecipient} onClose={() => setNudgeRecipient(null)} />
      )}
    </>
  );
}
