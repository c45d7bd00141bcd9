import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScriptureText} from '../../../components/ScriptureText';
import {Text} from '../../../components/ui';
import {formatCitation} from '../../../content/citation';
import type {TransliteratedQuotation} from '../../../content/types';
import {useIsNarrowWindow} from '../../../hooks/useIsNarrowWindow';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';

/** Length of `arabic`, vowel marks included, above which a passage is set smaller. */
const LONG_PASSAGE_LENGTH = 120;
const REGULAR_SIZES = {arabic: 25, translation: 19};
const ENLARGED_SIZES = {arabic: 32, translation: 20};
const COMPACT_SIZES = {arabic: 22, translation: 18};

const SURFACE_COLORS = {main: 'text', transliteration: 'textMuted', citation: 'textMuted'} as const;
const HERO_COLORS = {
  main: 'onHero',
  transliteration: 'onHeroAccent',
  citation: 'onHeroAccent',
} as const;

export function isLongPassage({arabic}: TransliteratedQuotation): boolean {
  return arabic.length > LONG_PASSAGE_LENGTH;
}

interface QuotationViewProps {
  quotation: TransliteratedQuotation;
  isOnHero?: boolean;
  /** Sets a short passage larger, for a page that holds nothing else. */
  isEnlarged?: boolean;
}

/** Scripture with its citation. The Arabic interface omits the transliteration and translation. */
export function QuotationView({
  quotation,
  isOnHero = false,
  isEnlarged = false,
}: QuotationViewProps): ReactElement {
  const {language} = useLocale();
  const colors = isOnHero ? HERO_COLORS : SURFACE_COLORS;
  const shortPassageSizes = isEnlarged ? ENLARGED_SIZES : REGULAR_SIZES;
  const sizes = useIsNarrowWindow() || isLongPassage(quotation) ? COMPACT_SIZES : shortPassageSizes;
  const isTranslated = language !== 'ar';
  return (
    <View style={styles.quotation}>
      <ScriptureText quotation={quotation} color={colors.main} size={sizes.arabic} />
      {isTranslated && quotation.transliteration !== undefined && (
        <Text variant="serif" size={16} color={colors.transliteration} isCentered>
          {quotation.transliteration}
        </Text>
      )}
      {isTranslated && (
        <Text variant="serif" size={sizes.translation} color={colors.main} isCentered>
          {quotation.text}
        </Text>
      )}
      <Text variant="small" color={colors.citation} isCentered>
        {formatCitation(quotation.source, language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quotation: {gap: SPACING.sm},
});
