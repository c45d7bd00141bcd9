import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {ScriptureText} from '../../../components/ScriptureText';
import {Text} from '../../../components/ui';
import type {TasbihPhrase} from '../../../domain/tasbih/phrase';
import {useIsTallWindow} from '../../../hooks/useIsTallWindow';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';

const REGULAR_FONT_SIZES = {min: 21, max: 42};
const COMPACT_FONT_SIZES = {min: 17, max: 26};
/** The longest phrase, vowel marks included, that fits one line at `REGULAR_FONT_SIZES.max`. */
const FULL_SIZE_LENGTH = 26;

function getFontSize(text: string, {min, max}: {min: number; max: number}): number {
  const singleLineSize = Math.floor((REGULAR_FONT_SIZES.max * FULL_SIZE_LENGTH) / text.length);
  return Math.max(min, Math.min(max, singleLineSize));
}

/** Fills the space above the ring and scrolls inside it, so the ring never moves. */
export function PhraseText({phrase}: {phrase: TasbihPhrase}): ReactElement {
  const {language} = useLocale();
  const fontSizes = useIsTallWindow() ? REGULAR_FONT_SIZES : COMPACT_FONT_SIZES;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {phrase.arabic === '' ? (
        <Text variant="serif" size={COMPACT_FONT_SIZES.max} maxScale={1.3} isCentered>
          {phrase.name[language]}
        </Text>
      ) : (
        <ScriptureText quotation={phrase} size={getFontSize(phrase.arabic, fontSizes)} />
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
