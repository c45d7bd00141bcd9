import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScriptureText} from '../../../components/ScriptureText';
import {Text} from '../../../components/ui';
import {formatCitation} from '../../../content/citation';
import type {TransliteratedQuotation} from '../../../content/types';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';

/** Length of `arabic`, vowel marks included, above which a passage is set smaller. */
const LONG_PASSAGE_LENGTH = 120;
const SHORT_PASSAGE_SIZES = {arabic: 25, translation: 19};
const LONG_PASSAGE_SIZES = {arabic: 22, translation: 18};

const SURFACE_COLORS = {main: 'text', transliteration: 'textMuted', citation: 'textMuted'} as const;
const HERO_COLORS = {
  main: 'onHero',
  transliteration: 'onHeroAccent',
  citation: 'onHeroAccent',
} as const;

interface QuotationViewProps {
  quotation: TransliteratedQuotation;
  isOnHero?: boolean;
}

/** Scripture with its citation. The Arabic interface omits the transliteration and translation. */
export function QuotationView({quotation, isOnHero = false}: QuotationViewProps): ReactElement {
  const {language} = useLocale();
  const colors = isOnHero ? HERO_COLORS : SURFACE_COLORS;
  const sizes =
    quotation.arabic.length > LONG_PASSAGE_LENGTH ? LONG_PASSAGE_SIZES : SHORT_PASSAGE_SIZES;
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
