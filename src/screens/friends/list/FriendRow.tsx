import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text, Touchable} from '../../../components/ui';
import type {Friend} from '../../../domain/community/friend';
import {useLocale} from '../../../hooks/useLocale';
import {formatReceivedAchievement} from '../../../tasks/community/messageText';
import {PersonSummary} from '../PersonSummary';
import {StreakBadge} from '../StreakBadge';
import {NudgeButton} from './NudgeButton';

interface FriendRowProps {
  friend: Friend;
  onOpen: (friend: Friend) => void;
  onNudge: (friend: Friend) => void;
}

export const FriendRow = memo(function FriendRow({
  friend,
  onOpen,
  onNudge,
}: FriendRowProps): ReactElement {
  const locale = useLocale();
  const {t} = locale;
  const {displayName, streak, lastAchievement} = friend;
  const streakText = streak && t('friends.details.streakDays', {count: streak});
  const achievementText = lastAchievement
    ? formatReceivedAchievement(locale, lastAchievement)
    : t('friends.list.noAchievement');
  return (
    <>
      <Touchable
        aria-label={[displayName, streakText, achievementText].filter(Boolean).join(', ')}
        onPress={() => onOpen(friend)}
        style={styles.summary}>
        <PersonSummary name={displayName} badge={<StreakBadge streak={streak} />}>
          <Text variant="small" color="textMuted">
            {achievementText}
          </Text>
        </PersonSummary>
      </Touchable>
      <NudgeButton friend={friend} onPress={() => onNudge(friend)} />
    </>
  );
});

const styles = StyleSheet.create({
  summary: {flexGrow: 1, flexShrink: 1},
});
