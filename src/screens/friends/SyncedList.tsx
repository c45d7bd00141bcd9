import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {CardRow} from '../../components/CardRow';
import {useAppContext} from '../../hooks/useAppContext';
import {syncCommunity} from '../../tasks/community/syncCommunity';
import {SPACING} from '../../theme';
import {ConnectionBanner} from './ConnectionBanner';
import {useServerAction} from './useServerAction';

interface SyncedListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header: ReactNode;
  emptyState: ReactElement;
  footer?: ReactElement;
}

/** A cached list with pull to refresh and the connection notice. */
export function SyncedList<Item>({
  items,
  getKey,
  renderRow,
  header,
  emptyState,
  footer,
}: SyncedListProps<Item>): ReactElement {
  const context = useAppContext();
  const refreshAction = useServerAction(() => syncCommunity(context));
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({item, index}) => (
        <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardRow>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <ConnectionBanner onRetry={refreshAction.start} />
          {header}
        </View>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      refreshing={refreshAction.isPending}
      onRefresh={refreshAction.start}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs},
  header: {gap: SPACING.md, marginBottom: SPACING.md},
});
