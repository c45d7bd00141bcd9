import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Icon, Text, Touchable} from '../../../components/ui';
import type {Friend} from '../../../domain/community/friend';
import {getCurrentSlot} from '../../../domain/prayerTimeline';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useLocale} from '../../../hooks/useLocale';
import {useNow} from '../../../hooks/useNow';
import {usePrayerCalendar} from '../../../hooks/useSettings';
import {SIZE, SPACING} from '../../../theme';
import {useNudgeTime} from './useNudgeTime';

export function NudgeButton({
  friend,
  onPress,
}: {
  friend: Friend;
  onPress: () => void;
}): ReactElement {
  const {t, formatTime} = useLocale();
  const calendar = usePrayerCalendar();
  const isOnline = useIsOnline();
  const sentAt = useNudgeTime(friend, getCurrentSlot(calendar, useNow()));
  const name = friend.displayName;

  if (!sentAt) {
    return (
      <Button
        variant="tonal"
        icon="bell-ring-outline"
        isCompact
        isDisabled={!isOnline}
        label={t('friends.nudge.action')}
        accessibilityLabel={t('friends.nudge.title', {name})}
        onPress={onPress}
      />
    );
  }
  const time = formatTime(sentAt, calendar);
  return (
    <Touchable
      aria-label={t('friends.nudge.sentLabel', {name, time})}
      onPress={onPress}
      style={styles.sent}>
      <Icon name="check" size={18} color="textMuted" />
      <View>
        <Text variant="small" font="bold" color="textMuted">
          {t('friends.nudge.sent')}
        </Text>
        <Text variant="caption" color="textMuted">
          {time}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sent: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
});
