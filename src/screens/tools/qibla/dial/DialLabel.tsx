import type {ReactElement} from 'react';
import {Text} from '../../../../components/ui';
import {useLocale} from '../../../../hooks/useLocale';

const CARDINAL_BY_ANGLE: Record<number, 'N' | 'E' | 'S' | 'W'> = {
  0: 'N',
  90: 'E',
  180: 'S',
  270: 'W',
};
const CARDINAL_FONT_SIZE = 17;
const MIN_CARDINAL_FONT_SIZE = 9;
const NUMBER_FONT_SIZE = 12;

/** `scale` is the number of points per dial unit. */
export function DialLabel({angleDeg, scale}: {angleDeg: number; scale: number}): ReactElement {
  const {t} = useLocale();
  const cardinal = CARDINAL_BY_ANGLE[angleDeg];
  return cardinal ? (
    <Text
      font="bold"
      color={cardinal === 'N' ? 'primary' : 'text'}
      size={Math.max(CARDINAL_FONT_SIZE * scale, MIN_CARDINAL_FONT_SIZE)}
      maxScale={1}>
      {t(`qibla.cardinals.${cardinal}`)}
    </Text>
  ) : (
    <Text color="textMuted" size={NUMBER_FONT_SIZE * scale} maxScale={1}>
      {angleDeg}
    </Text>
  );
}
