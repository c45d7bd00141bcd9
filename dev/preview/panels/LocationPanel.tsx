// PLACEHOLDER
import type {FC} from 'react';
import type {PanelProps} from './panelProps';

export const LocationPanel: FC<PanelProps> = () => null;
