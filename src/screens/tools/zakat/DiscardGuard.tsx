import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button, Dialog} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';

/** Asks before the screen is removed, whether by the back button, a swipe or the system. */
export function DiscardGuard({isEnabled}: {isEnabled: boolean}): ReactElement | null {
  const {t} = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({data}) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <Dialog
      title={t('zakat.discard.title')}
      message={t('zakat.discard.message')}
      closeLabel={t('zakat.discard.cancel')}
      onClose={() => setBlockedAction(null)}>
      <Button
        variant="danger"
        label={t('zakat.discard.confirm')}
        onPress={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    </Dialog>
  );
}
