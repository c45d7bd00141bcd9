import {useWindowDimensions} from 'react-native';
import {useFontScale} from './useFontScale';

/** Compared with the window's height divided by the font scale. */
const MIN_TALL_WINDOW_HEIGHT = 720;

/** Returns true when the window has height to spare for enlarged text or a pinned illustration. */
export function useIsTallWindow(): boolean {
  return useWindowDimensions().height / useFontScale() >= MIN_TALL_WINDOW_HEIGHT;
}
