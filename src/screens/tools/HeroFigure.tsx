import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/ui';
import {TEXT_VARIANTS} from '../../theme';

/** The longest figure that fits a small phone at full size. A longer one shrinks in proportion. */
const FULL_SIZE_LENGTH = 9;

/** The main number of a hero card, under its label. */
export function HeroFigure({label, figure}: {label: string; figure: string}): ReactElement {
  const size = TEXT_VARIANTS.display.size * Math.min(1, FULL_SIZE_LENGTH / figure.length);
  return (
    <View accessible role="group" aria-label={`${label}, ${figure}`}>
      <Text font="medium" color="onHeroAccent" isCentered>
        {label}
      </Text>
      <Text variant="display" color="onHero" size={size} maxScale={1} isCentered>
        {figure}
      </Text>
    </View>
  );
}
