// PLACEHOLDER
import type {FC} from 'react';

export const ToolsScreen: FC = () => null;
