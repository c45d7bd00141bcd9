import {createStore, type StoreApi} from 'zustand/vanilla';

export interface Snackbar {
  message: string;
  action?: {label: string; onPress: () => void};
}

interface SnackbarState {
  snackbar: Snackbar | null;
  /** Mounted hosts, oldest first. Only the last one draws, so a modal never covers the snackbar. */
  hostIds: string[];
}

export interface SnackbarStore extends StoreApi<SnackbarState> {
  /** Replaces the snackbar that is showing. */
  showSnackbar: (snackbar: Snackbar) => void;
  dismissSnackbar: () => void;
  /** Returns the function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

export function createSnackbarStore(): SnackbarStore {
  const store = createStore<SnackbarState>(() => ({snackbar: null, hostIds: []}));
  return {
    ...store,
    showSnackbar: snackbar => store.setState({snackbar}),
    dismissSnackbar: () => store.setState({snackbar: null}),
    registerHost: hostId => {
      store.setState(({hostIds}) => ({hostIds: [...hostIds, hostId]}));
      return () => store.setState(({hostIds}) => ({hostIds: hostIds.filter(id => id !== hostId)}));
    },
  };
}
