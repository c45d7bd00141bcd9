import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScriptureText} from '../../../components/ScriptureText';
import {Icon, Text, Touchable} from '../../../components/ui';
import {formatCitation} from '../../../content/citation';
import type {Quotation} from '../../../content/types';
import {useLocale} from '../../../hooks/useLocale';
import {SIZE, SPACING} from '../../../theme';
import {QuotationView} from './QuotationView';

/** In English the rendering leads, and a control reveals the Arabic. */
export function HadithBody({hadith}: {hadith: Quotation}): ReactElement {
  const {t, language} = useLocale();
  const [isArabicVisible, setIsArabicVisible] = useState(false);
  if (language === 'ar') {
    return <QuotationView quotation={hadith} />;
  }
  return (
    <>
      <Text variant="serif">{hadith.text}</Text>
      <View style={styles.footer}>
        <Text variant="small" color="textMuted" style={styles.citation}>
          {formatCitation(hadith.source, language)}
        </Text>
        <Touchable
          aria-label={t('grow.arabicText')}
          aria-expanded={isArabicVisible}
          onPress={() => setIsArabicVisible(!isArabicVisible)}
          style={styles.toggle}>
          <Text variant="small" font="bold" color="primary">
            {t('grow.arabicText')}
          </Text>
          <Icon name={isArabicVisible ? 'chevron-up' : 'chevron-down'} size={20} color="primary" />
        </Touchable>
      </View>
      {isArabicVisible && <ScriptureText quotation={hadith} size={22} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginVertical: -SPACING.sm,
  },
  citation: {flexShrink: 1},
  toggle: {minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2},
});
