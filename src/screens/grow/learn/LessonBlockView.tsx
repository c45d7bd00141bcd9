import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Card, Text} from '../../../components/ui';
import type {LessonBlock, LocalizedText} from '../../../content/types';
import {useLocale} from '../../../hooks/useLocale';
import {createThemedStyles, RADIUS, SPACING} from '../../../theme';
import {Callout} from '../content/Callout';
import {QuotationView} from '../content/QuotationView';

const READING_FONT_SIZE = 18;

const CALLOUT_APPEARANCE = {
  schools: {icon: 'scale-balance', variant: 'tonal'},
  practice: {icon: 'shoe-print', variant: 'accentTonal'},
} as const;

export const LessonBlockView = memo(function LessonBlockView({
  block,
}: {
  block: LessonBlock;
}): ReactElement {
  const styles = useStyles();
  const {t, language} = useLocale();
  switch (block.type) {
    case 'paragraph':
      return <Text size={READING_FONT_SIZE}>{block[language]}</Text>;
    case 'heading':
      return (
        <Text role="heading" variant="headline" color="primary" maxScale={2} style={styles.heading}>
          {block[language]}
        </Text>
      );
    case 'quotation':
      return (
        <Card>
          <QuotationView quotation={block} />
        </Card>
      );
    case 'steps':
      return <NumberedList items={block.items} />;
    case 'schools':
    case 'practice':
      return (
        <Callout
          {...CALLOUT_APPEARANCE[block.type]}
          title={t(`grow.learn.callouts.${block.type}`)}
          message={block[language]}
        />
      );
  }
});

function NumberedList({items}: {items: LocalizedText[]}): ReactElement {
  const styles = useStyles();
  const {language} = useLocale();
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <View style={styles.marker}>
            <Text variant="small" font="bold" color="primary" maxScale={1.2} isCentered>
              {index + 1}
            </Text>
          </View>
          <Text size={READING_FONT_SIZE} style={styles.itemText}>
            {item[language]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {marginTop: SPACING.sm, marginBottom: -SPACING.sm},
  list: {gap: SPACING.md},
  item: {flexDirection: 'row', gap: SPACING.md},
  marker: {
    width: 28,
    height: 28,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  itemText: {flex: 1},
}));
