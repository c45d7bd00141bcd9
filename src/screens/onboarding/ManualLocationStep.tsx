import type {ReactElement} from 'react';
import {LocationPicker} from '../location/LocationPicker';
import type {StepProps} from './onboardingRoutes';

export function ManualLocationStep({
  navigation,
  route,
}: StepProps<'ManualLocationStep'>): ReactElement {
  return (
    <LocationPicker
      initialFailure={route.params?.failure}
      onSaved={() => navigation.navigate('CalculationStep')}
    />
  );
}
