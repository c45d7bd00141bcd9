import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StorageGate} from '../../../components/StorageGate';
import {Screen, ScreenHeader} from '../../../components/ui';
import {convertToHijriDate} from '../../../domain/hijri';
import type {ZakatCalculation} from '../../../domain/zakat/figures';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {useNumberFormat} from '../../../hooks/useNumberFormat';
import {usePrayerCalendar} from '../../../hooks/useSettings';
import {deleteCalculation} from '../../../tasks/tools/zakatHistory';
import {HistoryList} from '../HistoryList';
import {HistoryRow} from '../HistoryRow';
import {IntroCard} from './IntroCard';
import {useSavedCalculations} from './useSavedCalculations';
import {ZakatEmblem} from './ZakatEmblem';

export function ZakatHistoryScreen(): ReactElement {
  const {t} = useLocale();
  const {stores} = useAppContext();
  const calculations = useSavedCalculations();
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('zakat.history.title')} />}>
      <StorageGate requiredStores={[stores.zakatHistory]}>
        <HistoryList
          tool="zakat"
          entries={calculations}
          renderEntry={(calculation, index) => (
            <CalculationRow
              calculation={calculation}
              isFirst={index === 0}
              isLast={index === calculations.length - 1}
            />
          )}
          summary={
            <IntroCard
              title={t('zakat.history.introTitle')}
              message={t('zakat.history.introMessage')}
            />
          }
          emptyIllustration={<ZakatEmblem size={132} />}
        />
      </StorageGate>
    </Screen>
  );
}

interface CalculationRowProps {
  calculation: ZakatCalculation;
  isFirst: boolean;
  isLast: boolean;
}

function CalculationRow({calculation, ...rowProps}: CalculationRowProps): ReactElement {
  const context = useAppContext();
  const navigation = useNavigation();
  const {formatDate, formatHijriDate} = useLocale();
  const {formatNumber} = useNumberFormat();
  const calendar = usePrayerCalendar();
  const {amounts, nisabBasis, due, createdAt} = calculation;
  const date = calendar.getDate(new Date(createdAt));
  return (
    <HistoryRow
      title={formatDate(date, 'dayMonthYear')}
      subtitle={formatHijriDate(convertToHijriDate(date, calendar.hijriOffset))}
      value={formatNumber(due)}
      onPress={() =>
        navigation.navigate('ZakatResult', {figures: {amounts, nisabBasis}, createdAt})
      }
      onDelete={() => deleteCalculation(context, calculation)}
      {...rowProps}
    />
  );
}
