// PLACEHOLDER
import type {FC} from 'react';

export const GrowScreen: FC = () => null;
