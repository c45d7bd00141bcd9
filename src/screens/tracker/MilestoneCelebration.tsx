// PLACEHOLDER
import type {FC} from 'react';

export const MilestoneCelebration: FC = () => null;
