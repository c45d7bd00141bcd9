import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import type {HeaderProps} from './ScreenHeader';
import {Text} from './Text';

export function TabHeader({title, subtitle, action}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" maxScale={1.3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textMuted" maxScale={1.3}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  titles: {flex: 1, paddingHorizontal: SPACING.xs},
});
