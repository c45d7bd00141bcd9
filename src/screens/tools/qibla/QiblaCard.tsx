// PLACEHOLDER
import type {FC} from 'react';

export const QiblaCard: FC = () => null;
