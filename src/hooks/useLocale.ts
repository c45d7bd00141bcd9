import {createContext, useContext} from 'react';
import {createLocale, type Locale} from '../i18n/locale';

export const LocaleContext = createContext(createLocale({language: 'en', uses24HourClock: true}));

export function useLocale(): Locale {
  return useContext(LocaleContext);
}
