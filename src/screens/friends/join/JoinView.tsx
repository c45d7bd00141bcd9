import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {Banner, Button, Card, SwitchRow} from '../../../components/ui';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {joinCommunity} from '../../../tasks/community/joinCommunity';
import {SPACING} from '../../../theme';
import {ConnectionBanner} from '../ConnectionBanner';
import {NameField} from '../NameField';
import {useServerAction} from '../useServerAction';
import {DataDisclosure} from './DataDisclosure';
import {JoinHero} from './JoinHero';

export function JoinView(): ReactElement {
  const {t} = useLocale();
  const {isSessionExpired} = useStore(useAppContext().stores.community, state => state.data);
  return (
    <>
      <ConnectionBanner />
      {isSessionExpired ? (
        <Banner
          icon="account-alert-outline"
          title={t('friends.join.expiredTitle')}
          message={t('friends.join.expired')}
        />
      ) : (
        <JoinHero action="join" />
      )}
      <JoinForm />
      <DataDisclosure />
    </>
  );
}

function JoinForm(): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const [displayName, setDisplayName] = useState('');
  const [showsStreak, setShowsStreak] = useState(true);
  const joinAction = useServerAction(() => joinCommunity(context, {displayName, showsStreak}));
  return (
    <Card style={styles.form}>
      <NameField
        value={displayName}
        error={joinAction.errorMessage}
        onChange={joinAction.clearError}
        onChangeText={setDisplayName}
      />
      <SwitchRow
        title={t('friends.showStreak')}
        subtitle={t('friends.showStreakHint')}
        isOn={showsStreak}
        onChange={setShowsStreak}
      />
      <Button
        label={t('friends.join.action')}
        isBusy={joinAction.isPending}
        onPress={joinAction.start}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.xs},
});
