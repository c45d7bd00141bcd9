import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {ListRow, ListSection, Screen, ScreenHeader, SwitchRow} from '../../../components/ui';
import {isolateText} from '../../../domain/community/isolateText';
import type {Membership} from '../../../domain/community/membership';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {setStreakVisibility} from '../../../tasks/community/publishStreak';
import {ConnectionBanner} from '../ConnectionBanner';
import {DataDisclosure} from '../join/DataDisclosure';
import {PersonHero} from '../PersonHero';
import {useMembership} from '../useMembership';
import {useServerAction} from '../useServerAction';
import {LeaveDialog} from './LeaveDialog';
import {NewCodeDialog} from './NewCodeDialog';
import {RenameSheet} from './RenameSheet';

export function ProfileScreen(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const membership = useMembership();

  useEffect(() => {
    if (!membership) {
      navigation.goBack();
    }
  }, [membership, navigation]);

  return (
    <Screen header={<ScreenHeader title={t('friends.profile.title')} />}>
      {membership && <ProfileSettings membership={membership} />}
    </Screen>
  );
}

function ProfileSettings({membership}: {membership: Membership}): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const [overlay, setOverlay] = useState<'rename' | 'newCode' | 'leave' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const showStreakAction = useServerAction((isOn: boolean) => setStreakVisibility(context, isOn), {
    showsErrorSnackbar: true,
  });
  const {displayName, showsStreak} = membership;
  return (
    <>
      <ConnectionBanner />
      <PersonHero
        name={displayName}
        caption={t('friends.profile.preview')}
        title={isolateText(displayName)}
      />
      <ListSection>
        <ListRow
          icon="pencil-outline"
          title={t('friends.profile.rename')}
          onPress={() => setOverlay('rename')}
        />
        <ListRow
          icon="refresh"
          title={t('friends.invite.replace')}
          subtitle={t('friends.invite.replaceHint')}
          onPress={() => setOverlay('newCode')}
        />
        <SwitchRow
          icon="fire"
          title={t('friends.showStreak')}
          subtitle={t('friends.showStreakHint')}
          isOn={showStreakAction.pendingInput ?? showsStreak}
          onChange={showStreakAction.start}
        />
      </ListSection>
      <ListSection>
        <ListRow
          icon="logout"
          isDestructive
          title={t('friends.leave.action')}
          subtitle={t('friends.leave.hint')}
          onPress={() => setOverlay('leave')}
        />
      </ListSection>
      <DataDisclosure />
      {overlay === 'rename' && <RenameSheet currentName={displayName} onClose={closeOverlay} />}
      {overlay === 'newCode' && <NewCodeDialog onClose={closeOverlay} />}
      {overlay === 'leave' && <LeaveDialog onClose={closeOverlay} />}
    </>
  );
}
