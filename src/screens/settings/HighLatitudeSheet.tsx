import type {ReactElement} from 'react';
import {Banner, Button, ListSection, RadioRow, Sheet, Text} from '../../components/ui';
import {getMethodParameters, HIGH_LATITUDE_RULES} from '../../domain/prayerTimes';
import {useLocale} from '../../hooks/useLocale';
import {TwilightSummary} from './TwilightSummary';
import {useCalculation} from './useCalculation';

export function HighLatitudeSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useLocale();
  const {calculation, changeCalculation} = useCalculation();
  return (
    <Sheet
      title={t('settings.highLatitude.title')}
      footer={
        <>
          <TwilightSummary />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
      onClose={onClose}>
      {getMethodParameters(calculation.method).hasSeasonalTwilight ? (
        <Banner
          icon="information-outline"
          message={t('settings.highLatitude.seasonalNotice', {
            method: t(`settings.method.names.${calculation.method}`),
          })}
        />
      ) : (
        <Text color="textMuted">{t('settings.highLatitude.explanation')}</Text>
      )}
      <ListSection>
        {HIGH_LATITUDE_RULES.map(highLatRule => (
          <RadioRow
            key={highLatRule}
            title={t(`settings.highLatitude.${highLatRule}.name`)}
            subtitle={t(`settings.highLatitude.${highLatRule}.description`)}
            isSelected={highLatRule === calculation.highLatRule}
            onPress={() => changeCalculation({highLatRule})}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
