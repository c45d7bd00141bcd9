import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {CalculationStep} from '../screens/onboarding/CalculationStep';
import {LocationStep} from '../screens/onboarding/LocationStep';
import {ManualLocationStep} from '../screens/onboarding/ManualLocationStep';
import {NotificationStep} from '../screens/onboarding/NotificationStep';
import type {OnboardingRoutes} from '../screens/onboarding/onboardingRoutes';
import {SoundStep} from '../screens/onboarding/SoundStep';
import {WelcomeScreen} from '../screens/onboarding/WelcomeScreen';
import {MethodScreen} from '../screens/settings/MethodScreen';
import {HERO_OPTIONS, useStackOptions} from './stackOptions';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

export function OnboardingNavigator(): ReactElement {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} options={HERO_OPTIONS} />
      <Stack.Screen name="LocationStep" component={LocationStep} />
      <Stack.Screen name="ManualLocationStep" component={ManualLocationStep} />
      <Stack.Screen name="CalculationStep" component={CalculationStep} />
      <Stack.Screen name="Method" component={MethodScreen} />
      <Stack.Screen name="SoundStep" component={SoundStep} />
      <Stack.Screen name="NotificationStep" component={NotificationStep} />
    </Stack.Navigator>
  );
}
