import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge, Icon, Text, Touchable, type IconName} from '../components/ui';
import {useLocale} from '../hooks/useLocale';
import {useUnreadCount} from '../screens/friends/useUnreadCount';
import {CARD_SHADOW, createThemedStyles, RADIUS, SPACING} from '../theme';
import type {TabRoutes} from './routes';

type TabName = keyof TabRoutes;

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<TabName, {selected: IconName; unselected: IconName}> = {
  Today: {selected: 'white-balance-sunny', unselected: 'weather-sunny'},
  Tracker: {selected: 'calendar-check', unselected: 'calendar-check-outline'},
  Grow: {selected: 'sprout', unselected: 'sprout-outline'},
  Tools: {selected: 'compass', unselected: 'compass-outline'},
  Friends: {selected: 'account-multiple', unselected: 'account-multiple-outline'},
};

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, SPACING.xs)}]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          badgeCount={route.name === 'Friends' ? unreadCount : 0}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({name, isSelected, badgeCount, onPress}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const label = useLocale().t(`common.tabs.${name}`);
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Badge variant="accent" label={String(Math.min(badgeCount, MAX_BADGE_COUNT))} />
          </View>
        )}
      </View>
      <Text variant="caption" font={isSelected ? 'bold' : 'medium'} color={color} maxScale={1.25}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}, ${CARD_SHADOW}`,
  },
  tab: {flex: 1, alignItems: 'center', gap: 1},
  indicator: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: {backgroundColor: colors.primaryTint},
  badge: {position: 'absolute', top: -4, end: 2},
}));
