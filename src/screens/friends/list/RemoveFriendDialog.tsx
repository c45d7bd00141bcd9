import {useState, type ReactElement} from 'react';
import {Button, Dialog} from '../../../components/ui';
import type {Friend} from '../../../domain/community/friend';
import {isolateText} from '../../../domain/community/isolateText';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {removeFriend} from '../../../tasks/community/editFriends';
import {replaceInviteCode} from '../../../tasks/community/editProfile';
import {ErrorBanner} from '../ErrorBanner';
import {useServerAction} from '../useServerAction';

interface RemoveFriendDialogProps {
  friend: Friend;
  onRemoved: () => void;
  onCancel: () => void;
}

export function RemoveFriendDialog({
  friend,
  onRemoved,
  onCancel,
}: RemoveFriendDialogProps): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const [isRemoved, setIsRemoved] = useState(false);
  const name = isolateText(friend.displayName);

  const removeAction = useServerAction(async (codeChoice: 'replace' | 'keep') => {
    await removeFriend(context, friend.userId);
    setIsRemoved(true);
    if (codeChoice === 'replace') {
      await replaceInviteCode(context);
    }
    const messageKey = codeChoice === 'replace' ? 'removedWithNewCode' : 'removed';
    context.stores.snackbar.showSnackbar({message: t(`friends.remove.${messageKey}`, {name})});
    onRemoved();
  });
  const hasCodeFailure = isRemoved && removeAction.errorMessage !== undefined;

  return (
    <Dialog
      title={t('friends.remove.title', {name})}
      message={t('friends.remove.message')}
      onClose={isRemoved ? onRemoved : onCancel}>
      <ErrorBanner
        message={
          hasCodeFailure ? t('friends.remove.codeUnchanged', {name}) : removeAction.errorMessage
        }
      />
      <Button
        variant="danger"
        label={t('friends.remove.withNewCode')}
        isBusy={removeAction.pendingInput === 'replace'}
        onPress={() => removeAction.start('replace')}
      />
      {!hasCodeFailure && (
        <Button
          variant="outlined"
          label={t('friends.remove.keepingCode')}
          isBusy={removeAction.pendingInput === 'keep'}
          onPress={() => removeAction.start('keep')}
        />
      )}
    </Dialog>
  );
}
