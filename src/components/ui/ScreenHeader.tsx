import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIZE} from '../../theme';
import {HeaderBar} from './HeaderBar';
import {HeaderTitles} from './HeaderTitles';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
}

/** The header of every pushed screen. */
export function ScreenHeader({title, subtitle, action}: HeaderProps): ReactElement {
  return (
    <HeaderBar>
      <HeaderTitles layout="screen" title={title} subtitle={subtitle} />
      <View style={styles.action}>{action}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  action: {minWidth: SIZE.touchTarget},
});
