// PLACEHOLDER
import type {FC} from 'react';

export const FriendsScreen: FC = () => null;
