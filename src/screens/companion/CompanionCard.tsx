// PLACEHOLDER
import type {FC} from 'react';

export const CompanionCard: FC = () => null;
