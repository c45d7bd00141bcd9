import type {ReactElement} from 'react';
import {Banner} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import type {LocationFailure} from '../../services/locationProvider';
import {reportFailure} from '../../tasks/reportFailure';

export function LocationFailureBanner({failure}: {failure: LocationFailure}): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();

  function openSettings(): void {
    context.services.systemSettings.openAppSettings().catch(error => reportFailure(context, error));
  }

  return (
    <Banner
      icon="map-marker-off-outline"
      title={t(`location.failures.${failure}.title`)}
      message={t(`location.failures.${failure}.message`)}
      action={
        failure === 'blocked'
          ? {label: t('location.openSettings'), onPress: openSettings}
          : undefined
      }
    />
  );
}
