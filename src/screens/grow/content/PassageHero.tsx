import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {HeroCard} from '../../../components/ui';
import type {Dua, Verse} from '../../../content/types';
import {SPACING} from '../../../theme';
import {ContentHeader} from './ContentHeader';
import {QuotationView} from './QuotationView';

export function PassageHero({entry, label}: {entry: Verse | Dua; label: string}): ReactElement {
  return (
    <HeroCard pattern="center" patternSize={420} style={styles.card}>
      <ContentHeader entry={entry} label={label} isOnHero />
      <QuotationView quotation={entry} isOnHero />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.lg},
});
