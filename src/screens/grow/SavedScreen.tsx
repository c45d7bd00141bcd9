import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {ChipScroller} from '../../components/ChipScroller';
import {StorageGate} from '../../components/StorageGate';
import {EmptyState, Screen, ScreenHeader, StarEmblem} from '../../components/ui';
import {CONTENT_KINDS, type ContentKind} from '../../content/types';
import {listSavedEntries} from '../../domain/grow/savedItems';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {SPACING} from '../../theme';
import {ContentCard} from './content/ContentCard';

export function SavedScreen(): ReactElement {
  const {t} = useLocale();
  const {stores} = useAppContext();
  return (
    <Screen header={<ScreenHeader title={t('grow.saved.title')} />} isScrollable={false}>
      <StorageGate requiredStores={[stores.savedItems]}>
        <SavedList />
      </StorageGate>
    </Screen>
  );
}

function SavedList(): ReactElement {
  const {t} = useLocale();
  const savedItems = useStore(useAppContext().stores.savedItems, state => state.data);
  const entries = useMemo(() => listSavedEntries(savedItems), [savedItems]);
  const [requestedFilter, setRequestedFilter] = useState<ContentKind | 'all'>('all');
  const savedKinds = CONTENT_KINDS.filter(kind => entries.some(entry => entry.kind === kind));
  const activeKind = savedKinds.find(kind => kind === requestedFilter);
  return (
    <>
      {savedKinds.length > 1 && (
        <View style={styles.filter}>
          <ChipScroller
            label={t('grow.saved.title')}
            options={[
              {value: 'all', label: t('grow.saved.all')},
              ...savedKinds.map(kind => ({value: kind, label: t(`grow.kinds.${kind}`)})),
            ]}
            value={activeKind ?? 'all'}
            onChange={setRequestedFilter}
          />
        </View>
      )}
      <FlatList
        key={activeKind}
        data={activeKind ? entries.filter(entry => entry.kind === activeKind) : entries}
        keyExtractor={entry => String(entry.id)}
        renderItem={({item}) => <ContentCard entry={item} />}
        initialNumToRender={6}
        ListEmptyComponent={SavedEmptyState}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

function SavedEmptyState(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<StarEmblem icon="bookmark-outline" />}
      title={t('grow.saved.emptyTitle')}
      message={t('grow.saved.emptyMessage')}
      action={{label: t('grow.saved.emptyAction'), onPress: () => navigation.goBack()}}
    />
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
  filter: {paddingVertical: SPACING.xs},
});
