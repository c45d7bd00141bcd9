import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LocationFailure} from '../../services/locationProvider';

export type OnboardingRoutes = {
  Welcome: undefined;
  LocationStep: undefined;
  ManualLocationStep: {failure: LocationFailure} | undefined;
  CalculationStep: undefined;
  Method: undefined;
  SoundStep: undefined;
  NotificationStep: undefined;
};

export type StepProps<Route extends keyof OnboardingRoutes> = NativeStackScreenProps<
  OnboardingRoutes,
  Route
>;
