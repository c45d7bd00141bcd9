import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, Path} from 'react-native-svg';
import {Artwork} from '../../../components/artwork/Artwork';
import {buildStarPath} from '../../../components/artwork/starGeometry';
import {Text} from '../../../components/ui';
import {useLocale} from '../../../hooks/useLocale';
import {ARTWORK_COLORS, useColors, type ColorName} from '../../../theme';

const STAR_PATH = buildStarPath(41);
const LABEL_SIZE_RATIO = 0.17;

interface ZakatEmblemProps {
  size: number;
  haloColor?: ColorName;
}

export function ZakatEmblem({size, haloColor = 'accentTint'}: ZakatEmblemProps): ReactElement {
  const {t} = useLocale();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.emblem, {width: size, height: size}]}>
      <Artwork width={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle r={48.5} fill={colors[haloColor]} />
        <Path d={STAR_PATH} fill={ARTWORK_COLORS.gold} />
        <Circle r={26.5} fill={colors.onHeroAccent} />
      </Artwork>
      <Text
        font="bold"
        color="onAccent"
        size={size * LABEL_SIZE_RATIO}
        maxScale={1}
        direction="ltr">
        {t('zakat.rate')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {alignItems: 'center', justifyContent: 'center', alignSelf: 'center'},
});
