import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button, Dialog} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';

/** Asks before the screen closes with typed coordinates and no newly saved location. */
export function DiscardGuard({hasDraft}: {hasDraft: boolean}): ReactElement | null {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {settings} = useAppContext().stores;
  const [initialLocation] = useState(settings.getData().location);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasDraft, ({data: {action}}) => {
    if (settings.getData().location === initialLocation) {
      setPendingAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    pendingAction && (
      <Dialog
        title={t('location.discard.title')}
        message={t('location.discard.message')}
        closeLabel={t('location.discard.keepEditing')}
        onClose={() => setPendingAction(null)}>
        <Button
          variant="danger"
          label={t('location.discard.confirm')}
          onPress={() => navigation.dispatch(pendingAction)}
        />
      </Dialog>
    )
  );
}
