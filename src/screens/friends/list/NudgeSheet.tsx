import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner, Button, Chip, Sheet} from '../../../components/ui';
import {isolateText} from '../../../domain/community/displayName';
import type {Friend} from '../../../domain/community/friend';
import {findNudgeTime, listNudgeSlots} from '../../../domain/community/nudge';
import {getCurrentSlot} from '../../../domain/prayerTimeline';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {useNow} from '../../../hooks/useNow';
import {usePrayerCalendar} from '../../../hooks/useSettings';
import {formatNudge} from '../../../tasks/community/messageText';
import {sendNudge} from '../../../tasks/community/sendMessage';
import {SPACING} from '../../../theme';
import {ErrorBanner} from '../ErrorBanner';
import {useServerAction} from '../useServerAction';

export function NudgeSheet({friend, onClose}: {friend: Friend; onClose: () => void}): ReactElement {
  const locale = useLocale();
  const {t, formatTime, formatTimeName} = locale;
  const context = useAppContext();
  const calendar = usePrayerCalendar();
  const currentSlot = getCurrentSlot(calendar, useNow());
  const [selectedSlot, setSelectedSlot] = useState(currentSlot);
  const name = isolateText(friend.displayName);
  const sentAt = findNudgeTime(friend, selectedSlot);

  const send = useServerAction(async () => {
    await sendNudge(context, friend.userId, selectedSlot);
    context.services.haptics.playPulse('success');
    context.stores.snackbar.showSnackbar({message: t('friends.nudge.confirmation', {name})});
    onClose();
  });

  return (
    <Sheet
      title={t('friends.nudge.title', {name})}
      subtitle={t('friends.nudge.subtitle')}
      onClose={onClose}
      footer={
        <Button
          icon="bell-ring-outline"
          variant={sentAt ? 'tonal' : 'primary'}
          label={t('friends.nudge.send')}
          isBusy={send.isPending}
          onPress={send.start}
        />
      }>
      <View role="radiogroup" style={styles.prayers}>
        {listNudgeSlots(currentSlot).map(slot => (
          <Chip
            key={slot.prayer}
            label={formatTimeName(slot.prayer, slot.date)}
            isSelected={slot.prayer === selectedSlot.prayer}
            onPress={() => {
              send.clearError();
              setSelectedSlot(slot);
            }}
          />
        ))}
      </View>
      <Banner
        icon={sentAt ? 'check' : 'bell-ring-outline'}
        tone={sentAt ? 'info' : 'notice'}
        title={formatNudge(locale, selectedSlot)}
        message={
          sentAt
            ? t('friends.nudge.sentAt', {time: formatTime(sentAt, calendar)})
            : t('friends.nudge.notSent')
        }
      />
      <ErrorBanner message={send.errorMessage} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  prayers: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
