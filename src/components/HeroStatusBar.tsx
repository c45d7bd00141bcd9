import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';

/** Keeps the status bar light while a screen whose top is a gradient has focus. */
export function HeroStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
