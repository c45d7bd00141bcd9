import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState} from '../../../components/ui';
import type {InboxPage} from '../../../domain/community/message';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {markMessagesRead} from '../../../tasks/community/readInbox';
import {SPACING} from '../../../theme';
import {ErrorBanner} from '../ErrorBanner';
import {ListEmblem} from '../ListEmblem';
import {SyncedList} from '../SyncedList';
import {MessageRow} from './MessageRow';
import {useEarlierMessages} from './useEarlierMessages';

interface InboxListProps {
  header: ReactElement;
  inbox: InboxPage;
  onShowFriends: () => void;
}

export function InboxList({header, inbox, onShowFriends}: InboxListProps): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const earlier = useEarlierMessages(inbox.nextCursor);

  // The lifecycle state is read, not subscribed to: opening the app from an alert must send nothing.
  useFocusEffect(
    useCallback(() => {
      if (context.services.appLifecycle.isActive()) {
        void markMessagesRead(context, inbox.messages);
      }
    }, [context, inbox.messages]),
  );

  const footer = (
    <View style={styles.footer}>
      <ErrorBanner message={earlier.errorMessage} />
      <Button
        variant="text"
        label={t('friends.inbox.showEarlier')}
        isBusy={earlier.isLoading}
        onPress={earlier.loadMore}
      />
    </View>
  );
  return (
    <SyncedList
      items={[...inbox.messages, ...earlier.messages]}
      getKey={message => message.id}
      renderRow={message => <MessageRow message={message} />}
      header={header}
      footer={earlier.hasMore ? footer : undefined}
      emptyState={
        <EmptyState
          illustration={<ListEmblem icon="email-open-heart-outline" />}
          title={t('friends.inbox.emptyTitle')}
          message={t('friends.inbox.emptyMessage')}
          action={{label: t('friends.inbox.emptyAction'), onPress: onShowFriends}}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: {marginTop: SPACING.sm},
});
