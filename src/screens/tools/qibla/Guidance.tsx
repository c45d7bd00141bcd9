import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, type IconName} from '../../../components/ui';
import type {CompassReading} from '../../../domain/compass/qiblaCompass';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';
import {formatGuidance, getTurnDirection} from './qiblaFormats';

const DIRECTION_FONT_SIZE = 31;
const NOTICE_FONT_SIZE = 23;
/** The line height of the larger title, so that the dial stays in position when the status changes. */
const TITLE_MIN_HEIGHT = 44;

const ICON_BY_STATUS = {
  starting: 'compass-outline',
  aligned: 'check-circle',
  tilted: 'spirit-level',
  interference: 'magnet-on',
} satisfies Record<string, IconName>;

interface GuidanceProps {
  status: CompassReading['status'];
  turnDeg: number;
}

export function Guidance({status, turnDeg}: GuidanceProps): ReactElement {
  const {t} = useLocale();
  const isDirection = status === 'turning' || status === 'aligned';
  return (
    <View accessible>
      <View style={styles.titleRow}>
        {status !== 'turning' && (
          <Icon name={ICON_BY_STATUS[status]} size={28} color="accentText" />
        )}
        <Text
          variant="title"
          size={isDirection ? DIRECTION_FONT_SIZE : NOTICE_FONT_SIZE}
          color={status === 'aligned' ? 'accentText' : 'text'}
          maxScale={1.3}
          isCentered
          style={styles.title}>
          {formatGuidance(t, {status, turnDeg})}
        </Text>
        {status === 'turning' && (
          <Icon name={`rotate-${getTurnDirection(turnDeg)}`} size={30} color="primary" />
        )}
      </View>
      <Text color="textMuted" maxScale={1.5} isCentered>
        {t(`qibla.hint.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: TITLE_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  title: {flexShrink: 1},
});
