// PLACEHOLDER
import type {FC} from 'react';
import type {PanelProps} from './panelProps';

export const WidgetPanel: FC<PanelProps> = () => null;
