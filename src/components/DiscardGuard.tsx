import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button, Dialog} from './ui';
import {useLocale} from '../hooks/useLocale';

interface DiscardGuardProps {
  /** The locale area whose `discard` texts the dialog shows. */
  localeArea: 'location' | 'zakat';
  hasUnsavedInput: boolean;
  /** Called at removal, for a form that saves and navigates before `hasUnsavedInput` can update. */
  isSaved?: () => boolean;
}

/** Asks before the screen is removed, whether by the back button, a swipe or the system. */
export function DiscardGuard({
  localeArea,
  hasUnsavedInput,
  isSaved,
}: DiscardGuardProps): ReactElement | null {
  const {t} = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({data: {action}}) => {
    if (isSaved?.()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  if (!blockedAction) {
    return null;
  }
  return (
    <Dialog
      title={t(`${localeArea}.discard.title`)}
      message={t(`${localeArea}.discard.message`)}
      closeLabel={t(`${localeArea}.discard.keepEditing`)}
      onClose={() => setBlockedAction(null)}>
      <Button
        variant="danger"
        label={t(`${localeArea}.discard.confirm`)}
        onPress={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    </Dialog>
  );
}
