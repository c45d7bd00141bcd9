import type {ReactElement} from 'react';
import {isQuranSource} from '../content/citation';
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
  const variant = isQuranSource(quotation.source) ? 'quran' : 'scripture';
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
