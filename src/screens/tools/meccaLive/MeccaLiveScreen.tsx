import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  Banner,
  HeroCard,
  Icon,
  Screen,
  ScreenHeader,
  Text,
  Touchable,
} from '../../../components/ui';
import {useFontScale} from '../../../hooks/useFontScale';
import {useLocale} from '../../../hooks/useLocale';
import {createThemedStyles, RADIUS, SIZE, SPACING} from '../../../theme';
import {HaramSkyline} from './HaramSkyline';
import {KaabaRings} from './KaabaRings';
import {StateBadge} from './StateBadge';
import {useMeccaStream} from './useMeccaStream';

/** Height of everything but the artwork, which shrinks so that the button stays in view. */
const FIXED_CONTENT_HEIGHT = 380;
const MIN_ARTWORK_WIDTH = 180;
// Ratios are relative to the artwork's width.
const RINGS_WIDTH_RATIO = 0.86;
const RINGS_OVERLAP_RATIO = 0.2;

export function MeccaLiveScreen(): ReactElement {
  const styles = useStyles();
  const {t} = useLocale();
  const {width, height} = useWindowDimensions();
  const fontScale = useFontScale();
  const {state, isActive, togglePlayback} = useMeccaStream();
  const artworkWidth = Math.min(
    Math.min(width, SIZE.maxContentWidth) - 2 * SPACING.lg,
    Math.max(MIN_ARTWORK_WIDTH, height - FIXED_CONTENT_HEIGHT * fontScale),
  );
  // The banner shows the error, so the caption falls back to the idle text.
  const captionState = state === 'error' ? 'idle' : state;

  return (
    <Screen
      header={<ScreenHeader title={t('meccaLive.title')} subtitle={t('meccaLive.subtitle')} />}>
      {state === 'error' && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t('meccaLive.states.error.title')}
          message={t('meccaLive.states.error.message')}
          action={{label: t('common.retry'), onPress: togglePlayback}}
        />
      )}
      <HeroCard gradient="night" pattern="none" style={styles.player}>
        <StateBadge state={state} />
        <View style={styles.artwork}>
          <HaramSkyline width={artworkWidth} />
          <View style={{marginTop: -artworkWidth * RINGS_OVERLAP_RATIO}}>
            <KaabaRings width={artworkWidth * RINGS_WIDTH_RATIO} isPulsing={state === 'playing'} />
          </View>
        </View>
        <View accessible aria-live="polite" style={styles.caption}>
          <Text variant="title" color="onHero" isCentered>
            {t(`meccaLive.states.${captionState}.title`)}
          </Text>
          <Text variant="small" color="onHeroMuted" isCentered>
            {t(`meccaLive.states.${captionState}.message`)}
          </Text>
        </View>
        <Touchable
          aria-label={t(isActive ? 'meccaLive.stop' : 'meccaLive.play')}
          disabled={state === 'offline'}
          onPress={togglePlayback}
          style={styles.buttonHalo}>
          <View style={styles.button}>
            <Icon name={isActive ? 'stop' : 'play'} size={40} color="onAccent" />
          </View>
        </Touchable>
      </HeroCard>
      {state !== 'error' && <Banner tone="info" icon="wifi" message={t('meccaLive.dataNote')} />}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  player: {flexGrow: 1, alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md},
  artwork: {alignItems: 'center'},
  caption: {alignSelf: 'stretch'},
  buttonHalo: {padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.heroTint},
  button: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
