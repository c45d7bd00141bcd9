// PLACEHOLDER
import type {FC} from 'react';

export const UserDataSection: FC = () => null;
