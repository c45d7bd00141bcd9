/** Colors on the dark gradients, which are the same in both themes. */
const HERO_COLORS = {
  onHero: '#FFFFFF',
  onHeroMuted: '#E3ECE6',
  onHeroAccent: '#F6E6AE',
  heroTint: 'rgba(255, 255, 255, 0.14)',
};

const LIGHT_COLORS = {
  ...HERO_COLORS,
  background: '#F7F3E9',
  surface: '#FFFDF8',
  border: '#E9E4D6',
  controlBorder: '#E2DCCB',
  outline: '#868F86',
  text: '#14231E',
  textMuted: '#56655E',
  primary: '#2E6F59',
  onPrimary: '#FFFFFF',
  primaryTint: '#E4F0E9',
  accent: '#D8BA61',
  onAccent: '#2E2410',
  accentText: '#7A5F1E',
  accentTint: '#F8EFD2',
  error: '#B91C1C',
  errorTint: '#FBE9E4',
  inverseSurface: '#1D3A33',
  scrim: 'rgba(12, 23, 20, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...HERO_COLORS,
  background: '#0C1714',
  surface: '#15241F',
  border: '#23362F',
  controlBorder: '#355046',
  outline: '#6B7F76',
  text: '#F2EFE4',
  textMuted: '#A3B3AA',
  primary: '#7CC4A4',
  onPrimary: '#0C1714',
  primaryTint: '#1C382E',
  accent: '#E5C76A',
  onAccent: '#2E2410',
  accentText: '#E5C76A',
  accentTint: '#332E19',
  error: '#F4A39B',
  errorTint: '#3A211F',
  inverseSurface: '#2A4A3F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const GRADIENTS = {
  dawn: ['#2B3563', '#7A4E5B'],
  day: ['#2E6F59', '#1D3A33'],
  sunset: ['#7A4526', '#33304F'],
  night: ['#101B38', '#173B3F'],
} as const;

export type GradientName = keyof typeof GRADIENTS;

/** Fills of the illustrations, which are the same in both themes. */
export const ARTWORK_COLORS = {
  glow: '#FFE08A',
  flameLight: '#FFF6D0',
  flame: '#F6C453',
  goldLight: '#E5C76A',
  gold: '#D8BA61',
  goldShade: '#C29F48',
  goldDark: '#B08D3C',
  engraving: '#7A5F1E',
  unlitPane: '#21463C',
  line: '#FFFFFF',
  kaabaTop: '#2C302E',
  kaabaFront: '#1B1E1D',
  kaabaSide: '#0B0D0C',
};
