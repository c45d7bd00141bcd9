// PLACEHOLDER
import type {FC} from 'react';

export const RestoreBackupButton: FC = () => null;
