import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {EmptyState} from '../../components/ui';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';

interface HistoryListProps<Entry> {
  tool: 'tasbih' | 'zakat';
  entries: Entry[];
  renderEntry: (entry: Entry, index: number) => ReactElement;
  /** Shown above the entries, if there are any. */
  summary?: ReactElement;
  emptyIllustration: ReactNode;
}

export function HistoryList<Entry extends {id: string}>({
  tool,
  entries,
  renderEntry,
  summary,
  emptyIllustration,
}: HistoryListProps<Entry>): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <FlatList
      data={entries}
      renderItem={({item, index}) => renderEntry(item, index)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={entries.length > 0 ? summary : undefined}
      ListHeaderComponentStyle={styles.summary}
      ListEmptyComponent={
        <EmptyState
          illustration={emptyIllustration}
          title={t(`${tool}.history.emptyTitle`)}
          message={t(`${tool}.history.emptyMessage`)}
          action={{label: t(`${tool}.history.emptyAction`), onPress: () => navigation.goBack()}}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs},
  summary: {marginBottom: SPACING.md},
});
