import {secondsInHour, secondsInMinute} from 'date-fns/constants';
import {getUnixTime} from 'date-fns/getUnixTime';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import {LeftToRight, Text} from '../../components/ui';
import {useAppContext} from '../../hooks/useAppContext';
import {useLocale} from '../../hooks/useLocale';
import {padTwoDigits} from '../../i18n/locale';
import {SPACING, type ColorName} from '../../theme';

const MAX_DIGIT_SIZE = 50;
const DIGIT_SIZE_PER_WINDOW_WIDTH = 0.128;
const DIGIT_WIDTH_EM = 0.56;
const COLON_WIDTH_EM = 0.28;

interface CountdownProps {
  label: string;
  target: Date;
}

/** The only component that renders every second. */
export function Countdown({label, target}: CountdownProps): ReactElement {
  const {t} = useLocale();
  const digitSize = Math.min(
    MAX_DIGIT_SIZE,
    useWindowDimensions().width * DIGIT_SIZE_PER_WINDOW_WIDTH,
  );
  const epochSeconds = useStore(useAppContext().stores.device, state => state.epochSeconds);
  const remainingSeconds = Math.max(0, getUnixTime(target) - epochSeconds);
  const hours = Math.floor(remainingSeconds / secondsInHour);
  const minutes = Math.floor((remainingSeconds % secondsInHour) / secondsInMinute);
  const seconds = remainingSeconds % secondsInMinute;
  const spokenDuration =
    remainingSeconds < secondsInMinute
      ? t('today.underOneMinute')
      : `${t('today.hours', {count: hours})} ${t('today.minutes', {count: minutes})}`;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${label} ${spokenDuration}`}
      style={styles.countdown}>
      <Text size={15} font="medium" color="onHero" maxScale={1.15}>
        {label}
      </Text>
      <LeftToRight style={styles.digits}>
        <FixedWidthDigits
          text={`${hours}:${padTwoDigits(minutes)}`}
          size={digitSize}
          color="onHero"
        />
        <FixedWidthDigits
          text={`:${padTwoDigits(seconds)}`}
          size={digitSize / 2}
          color="onHeroMuted"
        />
      </LeftToRight>
    </View>
  );
}

interface FixedWidthDigitsProps {
  text: string;
  size: number;
  color: ColorName;
}

/** Tajawal has no tabular figures, so each character gets a cell of its own. */
function FixedWidthDigits({text, size, color}: FixedWidthDigitsProps): ReactElement[] {
  return [...text].map((character, index) => (
    <Text
      key={index}
      variant="display"
      size={size}
      maxScale={1}
      color={color}
      isCentered
      style={[
        styles.cell,
        {minWidth: size * (character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM)},
      ]}>
      {character}
    </Text>
  ));
}

const styles = StyleSheet.create({
  countdown: {alignItems: 'center', paddingTop: SPACING.sm},
  digits: {flexDirection: 'row', alignItems: 'baseline'},
  // Cells of both sizes take the same shift, which keeps them on one baseline.
  cell: {top: 6},
});
