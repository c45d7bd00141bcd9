import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, Text} from '../../../components/ui';
import {NISAB_GRAMS, type ZakatResult} from '../../../domain/zakat/calculateZakat';
import type {Metal} from '../../../domain/zakat/figures';
import {useLocale} from '../../../hooks/useLocale';
import {useNumberFormat} from '../../../hooks/useNumberFormat';
import {RADIUS, SPACING, useColors} from '../../../theme';
import {AmountRow} from './AmountRow';

function getRelation({isNisabReached, nisabDifference}: ZakatResult): 'above' | 'equal' | 'below' {
  if (!isNisabReached) {
    return 'below';
  }
  return Number(nisabDifference) === 0 ? 'equal' : 'above';
}

interface NisabComparisonProps {
  result: ZakatResult;
  nisabBasis: Metal;
}

export function NisabComparison({result, nisabBasis}: NisabComparisonProps): ReactElement {
  const {t} = useLocale();
  const colors = useColors();
  const {formatNumber} = useNumberFormat();
  const {net, nisab, isNisabReached, nisabDifference} = result;
  const maxAmount = Math.max(Number(net), Number(nisab));
  const nisabLabel = t(`zakat.result.nisab.${nisabBasis}`, {grams: NISAB_GRAMS[nisabBasis]});

  function renderBar(label: string, amount: string, backgroundColor: string): ReactElement {
    const percentage = Number(amount) > 0 ? Math.ceil((100 * Number(amount)) / maxAmount) : 0;
    return (
      <View style={styles.bar}>
        <AmountRow label={label} amount={amount} />
        <View style={[styles.track, {backgroundColor: colors.border}]}>
          <View style={[styles.track, {width: `${percentage}%`, backgroundColor}]} />
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {t('zakat.result.comparison')}
        </Text>
        <Badge
          variant={isNisabReached ? 'tonal' : 'accentTonal'}
          label={t(isNisabReached ? 'zakat.result.reached' : 'zakat.result.notReached')}
        />
      </View>
      {renderBar(t('zakat.result.net'), net, colors.primary)}
      {renderBar(nisabLabel, nisab, colors.accent)}
      <Text variant="small" color="textMuted">
        {t(`zakat.result.${getRelation(result)}`, {amount: formatNumber(nisabDifference)})}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  bar: {gap: SPACING.xs},
  track: {height: 8, borderRadius: RADIUS.pill, overflow: 'hidden'},
});
