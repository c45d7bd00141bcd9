import {Children, type ReactElement, type ReactNode} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {useFontScale} from '../../hooks/useFontScale';
import {useLocale} from '../../hooks/useLocale';
import {
  BASELINE_SHIFT_EM,
  FONT_FAMILIES,
  TEXT_VARIANTS,
  useColors,
  type ColorName,
  type FontName,
  type TextVariant,
} from '../../theme';
import {getGlyphOverflowStyle} from './getGlyphOverflowStyle';

const ARABIC_CHARACTER = /[\u0600-\u06FF]/;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Overrides the variant's font. */
  font?: FontName;
  /** Overrides the variant's size, before the system font scale. */
  size?: number;
  /** Overrides the variant's scale limit, for text inside a fixed-size figure. */
  maxScale?: number;
  /** Overrides the interface's direction, for codes and text in the other language. */
  direction?: 'ltr' | 'rtl';
  /** Passed on as `accessibilityLiveRegion`: React Native translates this alias only for views. */
  'aria-live'?: 'polite';
}

function containsArabic(children: ReactNode): boolean {
  return Children.toArray(children).some(
    child => typeof child === 'string' && ARABIC_CHARACTER.test(child),
  );
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  font,
  size,
  maxScale,
  direction,
  'aria-live': liveRegion,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const locale = useLocale();
  const variantStyle = TEXT_VARIANTS[variant];
  const fontName = font ?? variantStyle.font;
  // The system font scale is applied here, not natively, because the baseline shift depends on it.
  const fontSize =
    (size ?? variantStyle.size) * Math.min(useFontScale(), maxScale ?? variantStyle.maxScale);
  const textStyle: TextStyle = {
    color: colors[color],
    direction,
    fontFamily: FONT_FAMILIES[fontName],
    fontSize,
    lineHeight: Math.round(fontSize * variantStyle.lineHeightRatio),
    textAlign: isCentered ? 'center' : undefined,
    top: Math.round(fontSize * BASELINE_SHIFT_EM[fontName]),
    writingDirection: direction ?? locale.direction,
  };
  const overflowStyle =
    containsArabic(textProps.children) &&
    getGlyphOverflowStyle(fontName, StyleSheet.flatten([textStyle, style]));
  return (
    <NativeText
      accessibilityLiveRegion={liveRegion}
      allowFontScaling={false}
      style={[textStyle, style, overflowStyle]}
      {...textProps}
    />
  );
}
