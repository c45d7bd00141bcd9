import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {HeaderTitles} from './HeaderTitles';
import type {HeaderProps} from './ScreenHeader';

export function TabHeader({title, subtitle, action}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <HeaderTitles layout="tab" title={title} subtitle={subtitle} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
