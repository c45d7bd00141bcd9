import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button, ListSection, Screen, ScreenHeader} from '../../components/ui';
import {getCountryCode} from '../../domain/location';
import {CALCULATION_METHODS, recommendCalculation} from '../../domain/prayerTimes';
import {useIsTallWindow} from '../../hooks/useIsTallWindow';
import {useLocale} from '../../hooks/useLocale';
import {useCityLabel, useSavedLocation} from '../../hooks/useSettings';
import {MethodRow} from './MethodRow';
import {TwilightHero} from './TwilightHero';
import {TwilightSummary} from './TwilightSummary';

export function MethodScreen(): ReactElement {
  const {t} = useLocale();
  const navigation = useNavigation();
  const isTallWindow = useIsTallWindow();
  const city = useCityLabel();
  const recommendedMethod = recommendCalculation(getCountryCode(useSavedLocation())).method;
  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('settings.method.title')} />
          {isTallWindow && <TwilightHero />}
        </>
      }
      footer={
        <>
          {!isTallWindow && <TwilightSummary />}
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
      }>
      <ListSection title={t('settings.method.recommended', {city})}>
        <MethodRow method={recommendedMethod} />
      </ListSection>
      <ListSection title={t('settings.method.others')} footnote={t('settings.method.footnote')}>
        {CALCULATION_METHODS.filter(method => method !== recommendedMethod).map(method => (
          <MethodRow key={method} method={method} />
        ))}
      </ListSection>
    </Screen>
  );
}
