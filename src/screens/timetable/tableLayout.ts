import {StyleSheet, useWindowDimensions} from 'react-native';
import {SIZE} from '../../theme';

/** The window width at which the eight columns fit their text at its nominal size. */
const NOMINAL_WIDTH = 390;

interface CellTextProps {
  size: number;
  maxScale: number;
  isCentered: true;
}

/** Returns a function giving the `Text` props that fit a nominal font size to the column width. */
export function useCellTextProps(): (nominalSize: number) => CellTextProps {
  const widthRatio = Math.min(useWindowDimensions().width, SIZE.maxContentWidth) / NOMINAL_WIDTH;
  return nominalSize => ({
    size: nominalSize * Math.min(1, widthRatio),
    maxScale: Math.max(1, widthRatio),
    isCentered: true,
  });
}

export const columnStyles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  date: {flex: 1},
  hijriDay: {flex: 0.6},
  time: {flex: 1},
});
