import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {DeletionDialog} from './DeletionDialog';

const OpenDialogContext = createContext<(() => void) | null>(null);

export function useOpenDeletionDialog(): () => void {
  const openDialog = useContext(OpenDialogContext);
  if (!openDialog) {
    throw new Error('useOpenDeletionDialog requires a DeletionDialogHost ancestor');
  }
  return openDialog;
}

/** Deletion unmounts every screen, so the dialog that reports its failures is mounted above them. */
export function DeletionDialogHost({children}: {children: ReactNode}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openDialog = useCallback(() => setIsOpen(true), []);
  return (
    <OpenDialogContext value={openDialog}>
      {children}
      {isOpen && <DeletionDialog onClose={() => setIsOpen(false)} />}
    </OpenDialogContext>
  );
}
