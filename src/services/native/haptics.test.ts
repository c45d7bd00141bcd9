import {trigger} from 'react-native-haptic-feedback';
import {createNativeHaptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test('requests a pulse regardless of the Android ringer mode', () => {
  createNativeHaptics().playPulse('strong');
  expect(trigger).toHaveBeenCalledWith('impactHeavy', {ignoreAndroidSystemSettings: true});
});
