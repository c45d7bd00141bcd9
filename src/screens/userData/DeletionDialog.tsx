import {useState, type ReactElement} from 'react';
import {Banner, Button, Dialog, StarEmblem} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {
  deleteAllData,
  deleteLocalData,
  type DeletionResult,
} from '../../tasks/userData/deleteAllData';

const TASKS_BY_SCOPE = {all: deleteAllData, local: deleteLocalData};
type DeletionScope = keyof typeof TASKS_BY_SCOPE;

type DialogState = {status: 'confirmation'} | Exclude<DeletionResult, {status: 'deleted'}>;

const LAYOUTS_BY_STATUS = {
  confirmation: {
    icon: 'delete-outline',
    buttons: [{scope: 'all', variant: 'danger', labelKey: 'backup.deletion.confirm'}],
  },
  profileUnconfirmed: {
    icon: 'cloud-off-outline',
    buttons: [
      {scope: 'all', variant: 'primary', labelKey: 'common.retry'},
      {scope: 'local', variant: 'danger', labelKey: 'backup.deletion.confirmLocal'},
    ],
  },
  incomplete: {
    icon: 'delete-alert-outline',
    buttons: [{scope: 'local', variant: 'primary', labelKey: 'common.retry'}],
  },
} as const;

export function DeletionDialog({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const [state, setState] = useState<DialogState>({status: 'confirmation'});
  const [pendingScope, setPendingScope] = useState<DeletionScope | null>(null);
  const {icon, buttons} = LAYOUTS_BY_STATUS[state.status];

  async function runDeletion(scope: DeletionScope): Promise<void> {
    const {snackbar, locale} = context.stores;
    setPendingScope(scope);
    const result = await TASKS_BY_SCOPE[scope](context);
    setPendingScope(null);
    if (result.status !== 'deleted') {
      setState(result);
      return;
    }
    // Deletion resets the language, so `t` of this render is outdated.
    snackbar.showSnackbar({message: locale.getState().t('backup.deletion.done')});
    onClose();
  }

  function closeUnlessPending(): void {
    if (pendingScope === null) {
      onClose();
    }
  }

  return (
    <Dialog
      illustration={<StarEmblem icon={icon} size={96} />}
      title={t(`backup.deletion.${state.status}.title`)}
      message={t(`backup.deletion.${state.status}.message`)}
      closeLabel={t(
        pendingScope ? 'backup.deletion.pending' : `backup.deletion.${state.status}.close`,
      )}
      onClose={closeUnlessPending}>
      {state.status === 'incomplete' && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={state.failedSteps.map(name => t(`backup.deletion.steps.${name}`)).join('\n')}
        />
      )}
      {buttons.map(({scope, variant, labelKey}) => (
        <Button
          key={scope}
          variant={variant}
          label={t(labelKey)}
          isBusy={pendingScope === scope}
          isDisabled={pendingScope !== null && pendingScope !== scope}
          onPress={() => void runDeletion(scope)}
        />
      ))}
    </Dialog>
  );
}
