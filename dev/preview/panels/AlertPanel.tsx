// PLACEHOLDER
import type {FC} from 'react';
import type {PanelProps} from './panelProps';

export const AlertPanel: FC<PanelProps> = () => null;
