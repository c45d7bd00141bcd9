import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useLocale} from '../../../hooks/useLocale';
import {TOOL_ARTWORK_SIZE, ToolCard} from '../ToolCard';
import {useNumberFormat} from '../useNumberFormat';
import {useCalculations} from './useCalculations';
import {ZakatEmblem} from './ZakatEmblem';

export function ZakatCard(): ReactElement {
  const {t} = useLocale();
  const {formatNumber} = useNumberFormat();
  const navigation = useNavigation();
  const [latest] = useCalculations();
  return (
    <ToolCard
      title={t('zakat.title')}
      summary={
        latest ? t('zakat.lastDue', {amount: formatNumber(latest.due)}) : t('zakat.subtitle')
      }
      artwork={<ZakatEmblem size={TOOL_ARTWORK_SIZE} />}
      onPress={() => navigation.navigate('Zakat')}
    />
  );
}
