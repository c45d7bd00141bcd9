import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useLocale} from '../../../hooks/useLocale';
import {useNumberFormat} from '../../../hooks/useNumberFormat';
import {TOOL_ARTWORK_SIZE, ToolCard} from '../ToolCard';
import {useSavedCalculations} from './useSavedCalculations';
import {ZakatEmblem} from './ZakatEmblem';

export function ZakatCard(): ReactElement {
  const {t} = useLocale();
  const {formatNumber} = useNumberFormat();
  const navigation = useNavigation();
  const [latest] = useSavedCalculations();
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
