import type {ReactNode} from 'react';
import {Banner} from '../../components/ui';

export function ErrorBanner({message}: {message: string | undefined}): ReactNode {
  return (
    message !== undefined && <Banner tone="error" icon="alert-circle-outline" message={message} />
  );
}
