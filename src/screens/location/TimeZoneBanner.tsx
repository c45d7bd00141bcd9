// PLACEHOLDER
import type {FC} from 'react';

export const TimeZoneBanner: FC = () => null;
