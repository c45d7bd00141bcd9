import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipScroller} from '../../../components/ChipScroller';
import {Banner, Button, Sheet} from '../../../components/ui';
import type {Friend} from '../../../domain/community/friend';
import {isolateText} from '../../../domain/community/isolateText';
import {listNudgeSlots} from '../../../domain/community/nudge';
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
import {useNudgeTime} from './useNudgeTime';

export function NudgeSheet({friend, onClose}: {friend: Friend; onClose: () => void}): ReactElement {
  const locale = useLocale();
  const {t, formatTime, formatTimeName} = locale;
  const context = useAppContext();
  const calendar = usePrayerCalendar();
  const currentSlot = getCurrentSlot(calendar, useNow());
  const slots = listNudgeSlots(currentSlot);
  const [selectedPrayer, setSelectedPrayer] = useState(currentSlot.prayer);
  const selectedSlot = slots.find(({prayer}) => prayer === selectedPrayer) ?? currentSlot;
  const name = isolateText(friend.displayName);
  const sentAt = useNudgeTime(friend, selectedSlot);

  const sendAction = useServerAction(async () => {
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
          isBusy={sendAction.isPending}
          onPress={sendAction.start}
        />
      }>
      <View style={styles.prayers}>
        <ChipScroller
          label={t('friends.nudge.subtitle')}
          options={slots.map(({prayer, date}) => ({
            value: prayer,
            label: formatTimeName(prayer, date),
          }))}
          value={selectedSlot.prayer}
          rowStyle={styles.prayerRow}
          onChange={prayer => {
            sendAction.clearError();
            setSelectedPrayer(prayer);
          }}
        />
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
      <ErrorBanner message={sendAction.errorMessage} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  prayers: {marginHorizontal: -SPACING.xl},
  prayerRow: {justifyContent: 'space-between', gap: SPACING.xs, paddingHorizontal: SPACING.xl},
});
