/** File names equal PostScript names, so one name resolves on both Android and iOS. */
export const FONT_FAMILIES = {
  regular: 'Tajawal-Regular',
  medium: 'Tajawal-Medium',
  bold: 'Tajawal-Bold',
  serif: 'Amiri-Regular',
  quran: 'AmiriQuran-Regular',
} as const;

export type FontName = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  font: FontName;
  size: number;
  lineHeightRatio: number;
  /** Upper limit of the system font scale. Large variants grow less, as system text does. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: {font: 'bold', size: 48, lineHeightRatio: 1.25, maxScale: 1.2},
  title: {font: 'bold', size: 26, lineHeightRatio: 1.4, maxScale: 1.5},
  headline: {font: 'bold', size: 20, lineHeightRatio: 1.4, maxScale: 1.7},
  heading: {font: 'bold', size: 17, lineHeightRatio: 1.42, maxScale: 2},
  body: {font: 'regular', size: 16, lineHeightRatio: 1.5, maxScale: 2},
  small: {font: 'regular', size: 14, lineHeightRatio: 1.45, maxScale: 2},
  caption: {font: 'regular', size: 12, lineHeightRatio: 1.42, maxScale: 2},
  /** Translations and transliteration. */
  serif: {font: 'serif', size: 19, lineHeightRatio: 1.5, maxScale: 1.8},
  /** Arabic scripture other than the Quran. */
  scripture: {font: 'serif', size: 25, lineHeightRatio: 2, maxScale: 1.6},
  quran: {font: 'quran', size: 25, lineHeightRatio: 2.45, maxScale: 1.6},
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Downward shift, in em, that centers each font optically: Tajawal sits high in its line box. */
export const BASELINE_SHIFT_EM: Record<FontName, number> = {
  regular: 0.13,
  medium: 0.13,
  bold: 0.13,
  serif: 0,
  quran: 0,
};

const TAJAWAL_EXTENT_EM = {above: 1.09, below: 0.77};

/** How far each font's Arabic glyphs and stacked marks reach from the center of a line, in em. */
export const ARABIC_EXTENT_EM: Record<FontName, {above: number; below: number}> = {
  regular: TAJAWAL_EXTENT_EM,
  medium: TAJAWAL_EXTENT_EM,
  bold: TAJAWAL_EXTENT_EM,
  serif: {above: 1.25, below: 1.02},
  quran: {above: 1.25, below: 1.48},
};
