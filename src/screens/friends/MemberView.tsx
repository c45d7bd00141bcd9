import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, IconButton} from '../../components/ui';
import type {Membership} from '../../domain/community/membership';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {syncCommunity} from '../../tasks/community/syncCommunity';
import {SPACING} from '../../theme';
import {FriendsFrame} from './FriendsFrame';
import {InboxList} from './inbox/InboxList';
import {InviteCodeCard} from './InviteCodeCard';
import {AddFriendSheet} from './list/AddFriendSheet';
import {FriendList} from './list/FriendList';

export function MemberView({membership}: {membership: Membership}): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<'friends' | 'inbox'>('friends');
  const [isAdding, setIsAdding] = useState(false);
  const {friends, inbox, inviteCode} = membership;

  useFocusEffect(useCallback(() => void syncCommunity(context), [context]));

  const actions = (
    <>
      <IconButton
        icon="account-cog-outline"
        label={t('friends.profile.title')}
        onPress={() => navigation.navigate('Profile')}
      />
      <IconButton
        icon="account-plus-outline"
        label={t('friends.add.title')}
        onPress={() => setIsAdding(true)}
      />
    </>
  );
  const header = (
    <View style={styles.header}>
      <InviteCodeCard inviteCode={inviteCode} />
      <View role="radiogroup" style={styles.segments}>
        <Chip
          label={t('friends.friendsSegment', {total: friends.length})}
          isSelected={segment === 'friends'}
          onPress={() => setSegment('friends')}
        />
        <Chip
          label={t('friends.inboxSegment')}
          badgeCount={inbox.unreadCount}
          isSelected={segment === 'inbox'}
          onPress={() => setSegment('inbox')}
        />
      </View>
    </View>
  );

  return (
    <FriendsFrame action={actions} isScrollable={false}>
      {segment === 'friends' ? (
        <FriendList header={header} membership={membership} onAddFriend={() => setIsAdding(true)} />
      ) : (
        <InboxList header={header} inbox={inbox} onShowFriends={() => setSegment('friends')} />
      )}
      {isAdding && <AddFriendSheet onClose={() => setIsAdding(false)} />}
    </FriendsFrame>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already extends 4 points above and below it.
  header: {gap: SPACING.sm, marginBottom: -SPACING.xs},
  segments: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
