import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {PrayerStatus} from '../domain/tracker/prayerStatus';
import {createThemedStyles, RADIUS, type ColorName} from '../theme';
import {Icon, type IconName} from './ui';

const GLYPH_BY_STATUS: Partial<Record<PrayerStatus, {name: IconName; color: ColorName}>> = {
  onTime: {name: 'check-bold', color: 'onPrimary'},
  late: {name: 'clock-outline', color: 'onAccent'},
  missed: {name: 'minus', color: 'textMuted'},
  excused: {name: 'pause', color: 'primary'},
};

/** A prayer's status as a shape and a color. Its parent carries the accessible name. */
export function StatusMark({
  status,
  size = 28,
}: {
  status: PrayerStatus;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  const glyph = GLYPH_BY_STATUS[status];
  return (
    <View style={[styles.mark, styles[status], {width: size, height: size}]}>
      {glyph && <Icon {...glyph} size={Math.round(size * 0.58)} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
  onTime: {backgroundColor: colors.primary},
  late: {backgroundColor: colors.accent},
  missed: {backgroundColor: colors.border},
  excused: {backgroundColor: colors.primaryTint},
  due: {borderWidth: 2, borderColor: colors.primary},
  upcoming: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline},
  untracked: {borderWidth: 1, borderColor: colors.border},
}));
