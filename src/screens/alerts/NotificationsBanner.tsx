// PLACEHOLDER
import type {FC} from 'react';

export const NotificationsBanner: FC = () => null;
