import type {TextStyle} from 'react-native';
import {ARABIC_EXTENT_EM, type FontName} from '../../theme';

function getSpacing(
  style: TextStyle,
  property: 'margin' | 'padding',
  edge: 'Top' | 'Bottom',
): number {
  return Number(
    style[`${property}${edge}`] ?? style[`${property}Vertical`] ?? style[property] ?? 0,
  );
}

/**
 * Both platforms clip text to its view, and Arabic marks overflow the line box. Returns padding that
 * contains them and margins that cancel it. The vertical spacing in `style` must be numeric.
 */
export function getGlyphOverflowStyle(fontName: FontName, style: TextStyle): TextStyle {
  const {fontSize = 0, lineHeight = 0} = style;
  const {above, below} = ARABIC_EXTENT_EM[fontName];
  const topOverflow = Math.max(0, Math.ceil(above * fontSize - lineHeight / 2));
  const bottomOverflow = Math.max(0, Math.ceil(below * fontSize - lineHeight / 2));
  return {
    boxSizing: 'content-box',
    paddingTop: getSpacing(style, 'padding', 'Top') + topOverflow,
    paddingBottom: getSpacing(style, 'padding', 'Bottom') + bottomOverflow,
    marginTop: getSpacing(style, 'margin', 'Top') - topOverflow,
    marginBottom: getSpacing(style, 'margin', 'Bottom') - bottomOverflow,
  };
}
