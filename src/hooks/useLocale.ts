import {useStore} from 'zustand';
import type {Locale} from '../i18n/locale';
import {useAppContext} from './useAppContext';

export function useLocale(): Locale {
  return useStore(useAppContext().stores.locale);
}
