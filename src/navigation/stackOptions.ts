import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {useContext} from 'react';
import {ColorSchemeContext} from '../theme';

/** For a screen whose top is a gradient. */
export const HERO_OPTIONS: NativeStackNavigationOptions = {statusBarStyle: 'light'};

/** The stack styles the status bar, because React Native's `StatusBar` has no effect on iOS 27. */
export function useStackOptions(): NativeStackNavigationOptions {
  const colorScheme = useContext(ColorSchemeContext);
  return {headerShown: false, statusBarStyle: colorScheme === 'dark' ? 'light' : 'dark'};
}
