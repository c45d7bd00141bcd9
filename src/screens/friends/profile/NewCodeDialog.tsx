import type {ReactElement} from 'react';
import {Button, Dialog, StarEmblem} from '../../../components/ui';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {replaceInviteCode} from '../../../tasks/community/editProfile';
import {ErrorBanner} from '../ErrorBanner';
import {useServerAction} from '../useServerAction';

export function NewCodeDialog({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const replaceAction = useServerAction(async () => {
    await replaceInviteCode(context);
    context.stores.snackbar.showSnackbar({message: t('friends.invite.replaced')});
    onClose();
  });
  return (
    <Dialog
      illustration={<StarEmblem icon="refresh" size={96} />}
      title={t('friends.invite.replaceTitle')}
      message={t('friends.invite.replaceMessage')}
      onClose={onClose}>
      <ErrorBanner message={replaceAction.errorMessage} />
      <Button
        label={t('friends.invite.replaceAction')}
        isBusy={replaceAction.isPending}
        onPress={replaceAction.start}
      />
    </Dialog>
  );
}
