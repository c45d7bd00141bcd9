import {useNavigation, useRoute, type RouteProp} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Banner, Button, HeroCard, Screen, ScreenHeader, Text} from '../../../components/ui';
import {calculateZakat} from '../../../domain/zakat/calculateZakat';
import {areFiguresEqual} from '../../../domain/zakat/figures';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import {useNumberFormat} from '../../../hooks/useNumberFormat';
import {usePrayerCalendar} from '../../../hooks/useSettings';
import type {ToolRoutes} from '../../../navigation/routes/toolRoutes';
import {saveCalculation} from '../../../tasks/tools/zakatHistory';
import {HeroFigure} from '../HeroFigure';
import {Breakdown} from './Breakdown';
import {NisabComparison} from './NisabComparison';
import {useSavedCalculations} from './useSavedCalculations';

export function ZakatResultScreen(): ReactElement {
  const {t, formatDate} = useLocale();
  const {formatNumber} = useNumberFormat();
  const calendar = usePrayerCalendar();
  const {figures, createdAt} = useRoute<RouteProp<ToolRoutes, 'ZakatResult'>>().params;
  const result = calculateZakat(figures);
  const savedDate =
    createdAt === undefined
      ? undefined
      : formatDate(calendar.getDate(new Date(createdAt)), 'dayMonthYear');
  return (
    <Screen
      header={<ScreenHeader title={t('zakat.result.title')} subtitle={savedDate} />}
      footer={<ResultAction figures={figures} createdAt={createdAt} />}>
      <HeroCard pattern="center" patternSize={340}>
        <HeroFigure label={t('zakat.result.due')} figure={formatNumber(result.due)} />
        <Text variant="small" color="onHeroMuted" isCentered>
          {result.isNisabReached
            ? t('zakat.result.dueBasis', {amount: formatNumber(result.net)})
            : t('zakat.result.nothingDue')}
        </Text>
      </HeroCard>
      <NisabComparison result={result} nisabBasis={figures.nisabBasis} />
      <Breakdown result={result} amounts={figures.amounts} />
      <Banner
        tone="info"
        icon="moon-waning-crescent"
        title={t('zakat.result.lunarYearTitle')}
        message={t('zakat.result.lunarYear')}
      />
      <Banner
        icon="book-open-variant-outline"
        title={t('zakat.result.scholarTitle')}
        message={t('zakat.result.scholar')}
      />
    </Screen>
  );
}

function ResultAction({figures, createdAt}: ToolRoutes['ZakatResult']): ReactElement {
  const context = useAppContext();
  const {t} = useLocale();
  const navigation = useNavigation();
  const calculations = useSavedCalculations();
  // Figures equal to an earlier calculation can be saved again, so the history alone is not enough.
  const [wasSavedOnThisVisit, setWasSavedOnThisVisit] = useState(false);
  const isSaved =
    wasSavedOnThisVisit && calculations.some(saved => areFiguresEqual(saved, figures));
  if (createdAt !== undefined) {
    return (
      <Button
        icon="pencil-outline"
        label={t('zakat.result.edit')}
        onPress={() => navigation.navigate('Zakat', {figures})}
      />
    );
  }
  return isSaved ? (
    <Button
      variant="tonal"
      icon="check"
      label={t('zakat.result.saved')}
      onPress={() => navigation.navigate('ZakatHistory')}
    />
  ) : (
    <Button
      label={t('zakat.result.save')}
      onPress={() => setWasSavedOnThisVisit(saveCalculation(context, figures))}
    />
  );
}
