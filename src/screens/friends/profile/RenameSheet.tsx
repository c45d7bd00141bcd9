import {useState, type ReactElement} from 'react';
import {Button, Sheet} from '../../../components/ui';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {renameProfile} from '../../../tasks/community/editProfile';
import {NameField} from '../NameField';
import {useServerAction} from '../useServerAction';

interface RenameSheetProps {
  currentName: string;
  onClose: () => void;
}

export function RenameSheet({currentName, onClose}: RenameSheetProps): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const [name, setName] = useState(currentName);
  const renameAction = useServerAction(() => renameProfile(context, name).then(onClose));
  return (
    <Sheet
      title={t('friends.profile.rename')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isBusy={renameAction.isPending}
          onPress={renameAction.start}
        />
      }>
      <NameField
        autoFocus
        value={name}
        error={renameAction.errorMessage}
        onChange={renameAction.clearError}
        onChangeText={setName}
        onSubmitEditing={() => renameAction.start()}
      />
    </Sheet>
  );
}
