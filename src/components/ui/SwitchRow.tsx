import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useLocale} from '../../hooks/useLocale';
import {createThemedStyles, DURATION_MS, RADIUS} from '../../theme';
import {ListRow, type RowContent} from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. The platform's Switch would follow the system's direction, not the app's. */
export function SwitchRow({isOn, onChange, ...rowProps}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const travel = useLocale().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? travel : 0, {duration: DURATION_MS.short})}],
  }));
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline},
  activeTrack: {backgroundColor: colors.primary},
  thumb: {width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.surface},
}));
