// PLACEHOLDER
import type {FC} from 'react';
import {Button} from '../components/ui';

export const OnboardingNavigator: FC = () => <Button label="Begin" onPress={() => undefined} />;
