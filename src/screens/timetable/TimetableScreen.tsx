// PLACEHOLDER
import type {FC} from 'react';

export const TimetableScreen: FC = () => null;
