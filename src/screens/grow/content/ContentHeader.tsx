import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {IconButton} from '../../../components/ui';
import type {ContentEntry} from '../../../content/types';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLoadStatus} from '../../../hooks/useLoadStatus';
import {useLocale} from '../../../hooks/useLocale';
import {shareContent} from '../../../tasks/grow/shareContent';
import {toggleSavedItem} from '../../../tasks/grow/toggleSavedItem';
import {SPACING} from '../../../theme';
import {CardLabel} from './CardLabel';

const SURFACE_ICON_COLORS = {idle: 'textMuted', saved: 'primary'} as const;
const HERO_ICON_COLORS = {idle: 'onHero', saved: 'onHeroAccent'} as const;

interface ContentHeaderProps {
  entry: ContentEntry;
  label: string;
  isOnHero?: boolean;
}

/** The first row of a content card: its label, Save and Share. */
export function ContentHeader({entry, label, isOnHero = false}: ContentHeaderProps): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const {savedItems} = context.stores;
  const isLoaded = useLoadStatus([savedItems]) === 'ready';
  const isSaved = useStore(savedItems, state => state.data.some(({id}) => id === entry.id));
  const iconColors = isOnHero ? HERO_ICON_COLORS : SURFACE_ICON_COLORS;
  return (
    <View style={styles.header}>
      <CardLabel label={label} isOnHero={isOnHero} />
      <View style={styles.actions}>
        <IconButton
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          label={t(isSaved ? 'grow.actions.unsave' : 'grow.actions.save', {name: label})}
          variant="muted"
          color={isSaved ? iconColors.saved : iconColors.idle}
          isDisabled={!isLoaded}
          onPress={() => toggleSavedItem(context, entry.id)}
        />
        <IconButton
          icon="share-variant-outline"
          label={t('grow.actions.share', {name: label})}
          variant="muted"
          color={iconColors.idle}
          onPress={() => void shareContent(context, entry)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.xs,
    marginEnd: -SPACING.md,
  },
  actions: {flexDirection: 'row'},
});
