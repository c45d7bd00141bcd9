import {useState, type ReactElement} from 'react';
import {Button, ListRow, Sheet} from '../../../components/ui';
import type {Friend} from '../../../domain/community/friend';
import {isolateText} from '../../../domain/community/isolateText';
import {useLocale} from '../../../hooks/useLocale';
import {formatReceivedAchievement} from '../../../tasks/community/messageText';
import {PersonHero} from '../PersonHero';
import {useAgeFormatter} from '../useAgeFormatter';
import {RemoveFriendDialog} from './RemoveFriendDialog';

export function FriendSheet({
  friend,
  onClose,
}: {
  friend: Friend;
  onClose: () => void;
}): ReactElement {
  const locale = useLocale();
  const {t} = locale;
  const formatAge = useAgeFormatter();
  const [isRemoving, setIsRemoving] = useState(false);
  const {displayName, streak, lastAchievement} = friend;
  return (
    <Sheet
      title={isolateText(displayName)}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          icon="account-remove-outline"
          label={t('friends.remove.action')}
          onPress={() => setIsRemoving(true)}
        />
      }>
      <PersonHero
        name={displayName}
        caption={t('friends.details.streak')}
        title={
          streak ? t('friends.details.streakDays', {count: streak}) : t('friends.details.noStreak')
        }
      />
      {lastAchievement ? (
        <ListRow
          icon="trophy-outline"
          title={formatReceivedAchievement(locale, lastAchievement)}
          subtitle={`${t('friends.details.lastAchievement')} · ${formatAge(lastAchievement.createdAt)}`}
        />
      ) : (
        <ListRow icon="trophy-outline" title={t('friends.list.noAchievement')} />
      )}
      {isRemoving && (
        <RemoveFriendDialog
          friend={friend}
          onRemoved={onClose}
          onCancel={() => setIsRemoving(false)}
        />
      )}
    </Sheet>
  );
}
