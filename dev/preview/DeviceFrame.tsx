import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import type {Stores} from '../../src/store';

const MIN_NOTCHED_PHONE_HEIGHT_PX = 740;
const BROWSER_INSETS: EdgeInsets = {top: 12, bottom: 0, left: 0, right: 0};
const SMALL_PHONE_INSETS: EdgeInsets = {...BROWSER_INSETS, top: 20};
const NOTCHED_PHONE_INSETS: EdgeInsets = {...BROWSER_INSETS, top: 47, bottom: 24};

interface DeviceFrameProps {
  stores: Stores;
  hasSystemBars: boolean;
  children: ReactNode;
}

/** Supplies what a phone's window would: safe-area insets and the layout direction. */
export function DeviceFrame({stores, hasSystemBars, children}: DeviceFrameProps): ReactElement {
  const {width, height} = useWindowDimensions();
  const {direction, language} = useStore(stores.locale);
  const phoneInsets =
    height >= MIN_NOTCHED_PHONE_HEIGHT_PX ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
  // react-native-web resolves start and end styles from these props, which React Native's types lack.
  const webProps = {dir: direction, lang: language};
  return (
    <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
      <SafeAreaInsetsContext value={hasSystemBars ? phoneInsets : BROWSER_INSETS}>
        <View style={styles.frame} {...webProps}>
          {children}
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
});
