import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {StorageGate} from '../../components/StorageGate';
import {Chip, EmptyState, Screen, ScreenHeader, StarEmblem} from '../../components/ui';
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
  const [requestedKind, setRequestedKind] = useState<ContentKind>();
  const savedKinds = CONTENT_KINDS.filter(kind => entries.some(entry => entry.kind === kind));
  const activeKind = savedKinds.find(kind => kind === requestedKind);
  const kindFilter = (
    <View role="radiogroup" aria-label={t('grow.saved.title')} style={styles.filter}>
      {[undefined, ...savedKinds].map(kind => (
        <Chip
          key={kind ?? 'all'}
          label={t(kind ? `grow.kinds.${kind}` : 'grow.saved.all')}
          isSelected={kind === activeKind}
          onPress={() => setRequestedKind(kind)}
        />
      ))}
    </View>
  );
  return (
    <FlatList
      data={activeKind ? entries.filter(entry => entry.kind === activeKind) : entries}
      keyExtractor={entry => String(entry.id)}
      renderItem={({item}) => <ContentCard entry={item} />}
      initialNumToRender={6}
      ListHeaderComponent={savedKinds.length > 1 ? kindFilter : null}
      ListEmptyComponent={SavedEmptyState}
      contentContainerStyle={styles.list}
    />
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
  filter: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
