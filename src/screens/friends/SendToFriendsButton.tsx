import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Button} from '../../components/ui';
import type {Achievement} from '../../domain/achievement';
import {listPendingRecipients} from '../../domain/community/membership';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {useNow} from '../../hooks/useNow';
import {sendAchievement} from '../../tasks/community/sendAchievement';
import {useMembership} from './useMembership';
import {useServerAction} from './useServerAction';

interface SendToFriendsButtonProps {
  achievement: Achievement;
  isCompact?: boolean;
}

/** Renders nothing in a build without a Friends server. */
export function SendToFriendsButton({achievement, isCompact}: SendToFriendsButtonProps): ReactNode {
  const {t} = useLocale();
  const context = useAppContext();
  const navigation = useNavigation();
  const membership = useMembership();
  const now = useNow();
  const {showSnackbar} = context.stores.snackbar;

  async function sendToFriends(): Promise<void> {
    const report = await sendAchievement(context, achievement);
    if (report.deliveredCount < report.friendCount) {
      showSnackbar({message: t('friends.send.partial', {...report})});
    } else {
      context.services.haptics.playPulse('success');
    }
  }

  const sendAction = useServerAction(sendToFriends, {showsErrorSnackbar: true});

  function suggestFriendsTab(): void {
    showSnackbar({
      message: t(membership ? 'friends.send.noFriends' : 'friends.send.notJoined'),
      action: {
        label: t('friends.send.openFriends'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Friends'}, {pop: true}),
      },
    });
  }

  if (!context.services.communityApi.isConfigured()) {
    return null;
  }
  const hasFriends = membership !== null && membership.friends.length > 0;
  const isSent = hasFriends && listPendingRecipients(membership, achievement, now).length === 0;
  return (
    <Button
      variant="tonal"
      icon={isSent ? 'check' : 'account-multiple-outline'}
      label={t(isSent ? 'friends.send.sent' : 'friends.send.action')}
      isCompact={isCompact}
      isBusy={sendAction.isPending}
      onPress={hasFriends ? sendAction.start : suggestFriendsTab}
    />
  );
}
