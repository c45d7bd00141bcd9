import {useStore} from 'zustand';
import type {Membership} from '../../domain/community/membership';
import {useAppContext} from '../../hooks/useAppContext';

export function useMembership(): Membership | null {
  return useStore(useAppContext().stores.community, state => state.data.membership);
}
