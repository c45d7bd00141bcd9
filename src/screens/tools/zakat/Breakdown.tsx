import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Divider, Text} from '../../../components/ui';
import type {AssetName, ZakatResult} from '../../../domain/zakat/calculateZakat';
import type {ZakatFigures} from '../../../domain/zakat/figures';
import {useLocale} from '../../../hooks/useLocale';
import {useNumberFormat} from '../../../hooks/useNumberFormat';
import {SPACING} from '../../../theme';
import {AmountRow} from './AmountRow';

interface BreakdownProps {
  result: ZakatResult;
  amounts: ZakatFigures['amounts'];
}

export function Breakdown({result, amounts}: BreakdownProps): ReactElement {
  const {t} = useLocale();
  const {formatNumber} = useNumberFormat();

  function getAssetLabel(name: AssetName): string {
    return name === 'silver' || name === 'gold'
      ? t(`zakat.result.metals.${name}`, {
          grams: formatNumber(amounts[`${name}G`]),
          price: formatNumber(amounts[`${name}Price`]),
        })
      : t(`zakat.fields.${name}`);
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('zakat.result.breakdown')}
      </Text>
      {result.assets.map(({name, value}) => (
        <AmountRow key={name} label={getAssetLabel(name)} amount={value} />
      ))}
      <AmountRow label={t('zakat.fields.debts')} amount={result.deductions} />
      <Divider />
      <AmountRow label={t('zakat.result.net')} amount={result.net} isTotal />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
});
