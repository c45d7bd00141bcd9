// PLACEHOLDER
import type {FC} from 'react';
import type {Achievement} from '../../domain/achievement';
export const SendToFriendsButton: FC<{achievement: Achievement; isCompact?: boolean}> = () => null;
