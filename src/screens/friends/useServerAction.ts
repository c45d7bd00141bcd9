import {useMutation} from '@tanstack/react-query';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {recordRequestFailure} from '../../tasks/community/callServer';
import {formatError} from './formatError';

interface ServerAction<Input> {
  /** Does nothing while an earlier call is pending. */
  start: (input: Input) => void;
  clearError: () => void;
  isPending: boolean;
  pendingInput: Input | undefined;
  errorMessage: string | undefined;
}

/** Tracks the progress and the failure of one user action that calls the server. */
export function useServerAction<Input = void>(
  runAction: (input: Input) => Promise<void>,
  {showsErrorSnackbar = false} = {},
): ServerAction<Input> {
  const context = useAppContext();
  const {t} = useLocale();

  function handleError(failure: unknown): void {
    recordRequestFailure(context, failure);
    if (showsErrorSnackbar) {
      context.stores.snackbar.showSnackbar({message: formatError(t, failure)});
    }
  }

  const {mutate, reset, isPending, variables, error} = useMutation(
    {mutationFn: runAction, onError: handleError},
    context.stores.queryClient,
  );
  return {
    start: input => {
      if (!isPending) {
        mutate(input);
      }
    },
    clearError: () => {
      if (error) {
        reset();
      }
    },
    isPending,
    pendingInput: isPending ? variables : undefined,
    errorMessage: error ? formatError(t, error) : undefined,
  };
}
