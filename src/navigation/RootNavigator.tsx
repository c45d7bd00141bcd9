import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {useAppContext} from '../hooks/useAppContext';
import {useLocale} from '../hooks/useLocale';
import {useColors} from '../theme';
import {MainNavigator} from './MainNavigator';
import {OnboardingNavigator} from './OnboardingNavigator';

export function RootNavigator(): ReactElement {
  const {direction} = useLocale();
  const {background} = useColors();
  const isOnboarded = useStore(useAppContext().stores.settings, state => state.data.onboarded);
  const theme = useMemo(
    () => ({...DefaultTheme, colors: {...DefaultTheme.colors, background}}),
    [background],
  );
  return (
    <NavigationContainer
      key={isOnboarded ? 'main' : 'onboarding'}
      direction={direction}
      theme={theme}>
      {isOnboarded ? <MainNavigator /> : <OnboardingNavigator />}
    </NavigationContainer>
  );
}
