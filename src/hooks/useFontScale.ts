import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';

/** Window width, divided by the font scale, below which a label and a control no longer share a row. */
const MIN_ROW_LAYOUT_WIDTH = 300;

export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return useContext(FontScaleContext);
}

/** Returns true when the system font is so large that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_ROW_LAYOUT_WIDTH;
}
