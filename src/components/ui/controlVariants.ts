import type {ViewStyle} from 'react-native';
import {useColors, type ColorName} from '../../theme';

interface VariantColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const CONTROL_VARIANTS = {
  primary: {content: 'onPrimary', fill: 'primary'},
  tonal: {content: 'primary', fill: 'primaryTint'},
  accent: {content: 'onAccent', fill: 'accent'},
  accentTonal: {content: 'accentText', fill: 'accentTint'},
  danger: {content: 'error', fill: 'errorTint'},
  outlined: {content: 'text', fill: 'surface', border: 'controlBorder'},
  onHero: {content: 'onHero', fill: 'heroTint'},
  text: {content: 'primary'},
  muted: {content: 'textMuted'},
} satisfies Record<string, VariantColors>;

export type ControlVariant = keyof typeof CONTROL_VARIANTS;

interface ControlAppearance {
  contentColor: ColorName;
  containerStyle: ViewStyle;
}

export function useControlAppearance(variant: ControlVariant): ControlAppearance {
  const colors = useColors();
  const {content, fill, border}: VariantColors = CONTROL_VARIANTS[variant];
  return {
    contentColor: content,
    containerStyle: {
      backgroundColor: fill && colors[fill],
      borderColor: border && colors[border],
      borderWidth: border ? 1 : 0,
    },
  };
}
