import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Card, Text} from '../../../components/ui';
import {getAuthoredText} from '../../../content/authoredText';
import type {ContentEntry, Dua, Lesson, Verse} from '../../../content/types';
import {estimateReadingMinutes} from '../../../domain/grow/readingTime';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';
import {ReadLessonButton} from '../learn/ReadLessonButton';
import {CardFooter} from './CardFooter';
import {ContentHeader} from './ContentHeader';
import {HadithBody} from './HadithBody';
import {PassageHero} from './PassageHero';
import {QuotationView} from './QuotationView';

/** The card of an entry of any kind, with Save and Share. */
export const ContentCard = memo(function ContentCard({entry}: {entry: ContentEntry}): ReactElement {
  const label = useLocale().t(`grow.kinds.${entry.kind}`);
  if (entry.kind === 'verse') {
    return <PassageHero entry={entry} label={label} />;
  }
  return (
    <Card style={styles.card}>
      <ContentHeader entry={entry} label={label} />
      <ContentBody entry={entry} />
    </Card>
  );
});

function ContentBody({entry}: {entry: Exclude<ContentEntry, Verse>}): ReactElement {
  const {language} = useLocale();
  switch (entry.kind) {
    case 'hadith':
      return <HadithBody hadith={entry} />;
    case 'dua':
      return <DuaBody dua={entry} />;
    case 'reminder':
      return <Text size={17}>{getAuthoredText(entry, language)}</Text>;
    case 'challenge':
      return <Text variant="heading">{getAuthoredText(entry, language)}</Text>;
    case 'lesson':
      return <LessonBody lesson={entry} />;
  }
}

function DuaBody({dua}: {dua: Dua}): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const {arabic, text, source, title, repeatCount} = dua;
  const openTasbih = (): void =>
    navigation.navigate('Tasbih', {
      dhikr: {arabic, text, source, name: title},
      target: repeatCount,
    });
  return (
    <>
      <Text variant="heading" isCentered>
        {title[language]}
      </Text>
      <QuotationView quotation={dua} />
      {repeatCount > 1 && (
        <CardFooter note={t('grow.dua.repeat', {count: repeatCount})}>
          <Button
            label={t('grow.dua.count')}
            accessibilityLabel={t('grow.dua.countLabel')}
            icon="gesture-tap"
            variant="tonal"
            isCompact
            onPress={openTasbih}
          />
        </CardFooter>
      )}
    </>
  );
}

function LessonBody({lesson}: {lesson: Lesson}): ReactElement {
  const {t, language} = useLocale();
  return (
    <>
      <Text variant="heading">{getAuthoredText(lesson, language)}</Text>
      <Text color="textMuted">{lesson.summary[language]}</Text>
      <CardFooter
        note={t('grow.learn.readingTime', {count: estimateReadingMinutes(lesson, language)})}>
        <ReadLessonButton lesson={lesson} />
      </CardFooter>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
});
