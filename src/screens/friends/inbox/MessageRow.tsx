import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, Button, Icon, Text} from '../../../components/ui';
import type {Message} from '../../../domain/community/message';
import {findNudgeSlot, isCurrentNudge} from '../../../domain/community/nudge';
import {getSlotStart} from '../../../domain/prayerTimeline';
import {useLocale} from '../../../hooks/useLocale';
import {useNow} from '../../../hooks/useNow';
import {usePrayerCalendar} from '../../../hooks/useSettings';
import {useTrackerHistory} from '../../../hooks/useTrackerHistory';
import {
  formatEarlyNudge,
  formatNudge,
  formatReceivedAchievement,
} from '../../../tasks/community/messageText';
import {SPACING} from '../../../theme';
import {PersonSummary} from '../PersonSummary';
import {useAgeFormatter} from '../useAgeFormatter';
import {usePrayedAction} from './usePrayedAction';

function useMessageText(message: Message): string {
  const locale = useLocale();
  const calendar = usePrayerCalendar();
  const now = useNow();
  const slot = findNudgeSlot(message);
  if (!slot) {
    return formatReceivedAchievement(locale, message);
  }
  return now < getSlotStart(calendar, slot)
    ? formatEarlyNudge(locale, slot, calendar)
    : formatNudge(locale, slot);
}

export const MessageRow = memo(function MessageRow({message}: {message: Message}): ReactElement {
  const locale = useLocale();
  const text = useMessageText(message);
  const formatAge = useAgeFormatter();
  const history = useTrackerHistory();
  const prayedAction = usePrayedAction(history.currentSlot);
  // Opening the inbox marks the message read; its badge stays for this visit.
  const [isNew] = useState(message.readAt === null);
  const slot = findNudgeSlot(message);
  return (
    <>
      <PersonSummary
        name={message.fromDisplayName}
        badge={isNew && <Badge variant="accent" label={locale.t('friends.inbox.new')} />}>
        <View style={styles.content}>
          <Icon
            name={slot ? 'bell-ring-outline' : 'trophy-outline'}
            color={slot ? 'primary' : 'accentText'}
            size={16}
          />
          <Text variant="small" style={styles.text}>
            {text}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {formatAge(message.createdAt)}
        </Text>
      </PersonSummary>
      {isCurrentNudge(message, history) && <Button isCompact {...prayedAction} />}
    </>
  );
});

const styles = StyleSheet.create({
  content: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  text: {flexShrink: 1},
});
