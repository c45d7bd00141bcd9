// PLACEHOLDER
import type {FC} from 'react';

export const PauseBanner: FC = () => null;
