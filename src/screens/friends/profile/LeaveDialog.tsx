import {useState, type ReactElement} from 'react';
import {Button, Dialog, StarEmblem} from '../../../components/ui';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {leaveCommunity} from '../../../tasks/community/leaveCommunity';
import {ErrorBanner} from '../ErrorBanner';
import {useServerAction} from '../useServerAction';

export function LeaveDialog({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);

  const leaveAction = useServerAction(async () => {
    setIsUnconfirmed(false);
    if ((await leaveCommunity(context)) === 'unreachable') {
      setIsUnconfirmed(true);
      return;
    }
    context.stores.snackbar.showSnackbar({message: t('friends.leave.deleted')});
    onClose();
  });

  return (
    <Dialog
      illustration={<StarEmblem icon="logout" size={96} />}
      title={t('friends.leave.title')}
      message={t('friends.leave.message')}
      onClose={onClose}>
      <ErrorBanner
        message={isUnconfirmed ? t('friends.leave.unconfirmed') : leaveAction.errorMessage}
      />
      <Button
        variant="danger"
        label={t('friends.leave.confirm')}
        isBusy={leaveAction.isPending}
        onPress={leaveAction.start}
      />
    </Dialog>
  );
}
