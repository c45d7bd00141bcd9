import type {ReactElement, ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {useStore} from 'zustand';
import {useAppContext} from './hooks/useAppContext';
import {FontScaleContext} from './hooks/useFontScale';
import {LocaleContext} from './hooks/useLocale';
import {ColorSchemeContext} from './theme';

/** Every text reads these values, so they are contexts instead of a store subscription per text. */
export function AppearanceProvider({children}: {children: ReactNode}): ReactElement {
  const {stores} = useAppContext();
  const locale = useStore(stores.locale);
  const fontScale = useStore(stores.device, state => state.fontScale);
  const theme = useStore(stores.settings, state => state.data.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
      <LocaleContext value={locale}>
        <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      </LocaleContext>
    </ColorSchemeContext>
  );
}
