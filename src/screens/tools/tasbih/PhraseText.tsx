import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {ScriptureText} from '../../../components/ScriptureText';
import {Text} from '../../../components/ui';
import type {TasbihPhrase} from '../../../domain/tasbih/phrase';
import {useFontScale} from '../../../hooks/useFontScale';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';

const MIN_FONT_SIZE = 21;
const MAX_FONT_SIZE = 42;
const COMPACT_MAX_FONT_SIZE = 26;
/** Window height, divided by the font scale, below which the compact size applies. */
const COMPACT_WINDOW_HEIGHT = 720;
/** The longest phrase, vowel marks included, that fits one line at `MAX_FONT_SIZE`. */
const FULL_SIZE_LENGTH = 26;

function getFontSize(text: string, scaledHeight: number): number {
  const maxSize = scaledHeight < COMPACT_WINDOW_HEIGHT ? COMPACT_MAX_FONT_SIZE : MAX_FONT_SIZE;
  const singleLineSize = Math.floor((MAX_FONT_SIZE * FULL_SIZE_LENGTH) / text.length);
  return Math.max(MIN_FONT_SIZE, Math.min(maxSize, singleLineSize));
}

/** Fills the space above the ring and scrolls inside it, so the ring never moves. */
export function PhraseText({phrase}: {phrase: TasbihPhrase}): ReactElement {
  const {language} = useLocale();
  const scaledHeight = useWindowDimensions().height / useFontScale();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {phrase.arabic === '' ? (
        <Text variant="serif" size={COMPACT_MAX_FONT_SIZE} maxScale={1.3} isCentered>
          {phrase.name[language]}
        </Text>
      ) : (
        <ScriptureText quotation={phrase} size={getFontSize(phrase.arabic, scaledHeight)} />
      )}
      {phrase.text !== '' && language === 'en' && (
        <Text variant="serif" size={17} color="textMuted" isCentered>
          {phrase.text}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 4, flexBasis: 0},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
});
