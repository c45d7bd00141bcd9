// PLACEHOLDER
import type {FC} from 'react';

export const TrackerScreen: FC = () => null;
