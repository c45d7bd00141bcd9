// PLACEHOLDER
import type {FC} from 'react';

export const AlertsSettingsSection: FC = () => null;
