import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Kaaba} from '../../../components/artwork/Kaaba';
import {createThemedStyles, RADIUS} from '../../../theme';

const KAABA_SIZE_RATIO = 0.6;
const BORDER_WIDTH_RATIO = 0.05;

export function KaabaMarker({size}: {size: number}): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.marker, {width: size, height: size, borderWidth: size * BORDER_WIDTH_RATIO}]}>
      <Kaaba size={size * KAABA_SIZE_RATIO} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderColor: colors.accent,
    backgroundColor: colors.onHero,
  },
}));
