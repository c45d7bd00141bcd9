import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {ZakatCalculation} from '../../../domain/zakat/figures';
import {useAppContext} from '../../../hooks/useAppContext';

/** Returns the saved calculations, newest first. */
export function useSavedCalculations(): ZakatCalculation[] {
  const history = useStore(useAppContext().stores.zakatHistory, state => state.data);
  return useMemo(
    () => [...history].sort((first, second) => second.createdAt - first.createdAt),
    [history],
  );
}
