import {useState, type ReactElement} from 'react';
import {Button, Sheet, TextField} from '../../../components/ui';
import {isolateText} from '../../../domain/community/isolateText';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {addFriend} from '../../../tasks/community/editFriends';
import {useServerAction} from '../useServerAction';

export function AddFriendSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const [codeText, setCodeText] = useState('');

  const addAction = useServerAction(async () => {
    const {friend, isNew} = await addFriend(context, codeText);
    const name = isolateText(friend.displayName);
    context.stores.snackbar.showSnackbar({
      message: t(isNew ? 'friends.add.added' : 'friends.add.alreadyAdded', {name}),
    });
    onClose();
  });

  return (
    <Sheet
      title={t('friends.add.title')}
      subtitle={t('friends.add.subtitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('friends.add.action')}
          isBusy={addAction.isPending}
          onPress={addAction.start}
        />
      }>
      <TextField
        label={t('friends.add.codeLabel')}
        hint={t('friends.add.codeHint')}
        icon="ticket-confirmation-outline"
        direction="ltr"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        keyboardType="ascii-capable"
        value={codeText}
        error={addAction.errorMessage}
        onChange={addAction.clearError}
        onChangeText={setCodeText}
        onSubmitEditing={() => addAction.start()}
      />
    </Sheet>
  );
}
