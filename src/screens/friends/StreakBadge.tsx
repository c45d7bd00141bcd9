import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../components/ui';

/** Draws nothing for a streak of 0, so it looks the same as a hidden one. */
export function StreakBadge({streak}: {streak: number | null}): ReactNode {
  if (!streak) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Icon name="fire" size={17} color="accentText" />
      <Text variant="small" font="bold" color="accentText">
        {streak}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
