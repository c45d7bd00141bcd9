import {useStore} from 'zustand';
import {useAppContext} from '../../hooks/useAppContext';

export function useUnreadCount(): number {
  const {community} = useAppContext().stores;
  return useStore(community, state => state.data.membership?.inbox.unreadCount ?? 0);
}
