import {useStore} from 'zustand';
import {groupDigits} from '../domain/groupDigits';
import {useAppContext} from './useAppContext';

interface NumberFormat {
  decimalSeparator: string;
  formatNumber: (decimal: string | number) => string;
}

export function useNumberFormat(): NumberFormat {
  const decimalSeparator = useStore(useAppContext().stores.device, state => state.decimalSeparator);
  return {decimalSeparator, formatNumber: decimal => groupDigits(decimal, decimalSeparator)};
}
