import {Linking, PixelRatio} from 'react-native';
import {findBestLanguageTag, getNumberFormatSettings, uses24HourClock} from 'react-native-localize';
import {LANGUAGES} from '../../domain/language';
import type {SystemSettings} from '../systemSettings';

export function createNativeSystemSettings(): SystemSettings {
  return {
    getPreferences: () => ({
      language: findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
      uses24HourClock: uses24HourClock(),
      decimalSeparator: getNumberFormatSettings().decimalSeparator,
      fontScale: PixelRatio.getFontScale(),
    }),
    openAppSettings: () => Linking.openSettings(),
  };
}
