import type {ReactElement} from 'react';
import type {Quotation} from '../content/types';
import type {ColorName} from '../theme';
import {Text} from './ui';

interface ScriptureTextProps {
  quotation: Pick<Quotation, 'arabic' | 'source'>;
  color?: ColorName;
  size?: number;
}

/** The Arabic of a quotation, in the typeface that its source calls for. */
export function ScriptureText({quotation, color, size}: ScriptureTextProps): ReactElement {
  const variant = quotation.source.startsWith('Quran') ? 'quran' : 'scripture';
  return (
    <Text
      accessibilityLanguage="ar"
      variant={variant}
      color={color}
      size={size}
      direction="rtl"
      isCentered>
      {quotation.arabic}
    </Text>
  );
}
