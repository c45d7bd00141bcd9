import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Icon, Text, type IconName} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {RADIUS, SPACING, useColors} from '../../../theme';
import type {PlayerState} from './useMeccaStream';

const STATE_ICONS = {
  idle: 'headphones',
  playing: 'access-point',
  error: 'access-point-off',
  offline: 'wifi-off',
} satisfies Record<string, IconName>;

export function StateBadge({state}: {state: PlayerState}): ReactElement {
  const {t} = useLocale();
  const colors = useColors();
  return (
    <View style={[styles.badge, {backgroundColor: colors.heroTint}]}>
      {state === 'buffering' ? (
        <ActivityIndicator aria-hidden color={colors.onHeroAccent} />
      ) : (
        <Icon name={STATE_ICONS[state]} size={18} color="onHeroAccent" />
      )}
      <Text variant="small" font="medium" color="onHero" maxScale={1.4}>
        {t(`meccaLive.states.${state}.badge`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
