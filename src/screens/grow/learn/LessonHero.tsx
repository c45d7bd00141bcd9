import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {HeroCard, Icon, Text} from '../../../components/ui';
import {getAuthoredText} from '../../../content/authoredText';
import type {Lesson} from '../../../content/types';
import {estimateReadingMinutes} from '../../../domain/grow/readingTime';
import {useLocale} from '../../../hooks/useLocale';
import {SPACING} from '../../../theme';
import {ContentHeader} from '../content/ContentHeader';
import {UNIT_APPEARANCE} from './unitAppearance';

export function LessonHero({lesson, label}: {lesson: Lesson; label: string}): ReactElement {
  const {t, language} = useLocale();
  return (
    <HeroCard gradient={UNIT_APPEARANCE[lesson.unit].gradient} style={styles.hero}>
      <ContentHeader entry={lesson} label={label} isOnHero />
      <Text role="heading" variant="title" color="onHero">
        {getAuthoredText(lesson, language)}
      </Text>
      <Text color="onHeroMuted">{lesson.summary[language]}</Text>
      <View style={styles.readingTime}>
        <Icon name="clock-outline" size={16} color="onHeroAccent" />
        <Text variant="small" color="onHeroAccent">
          {t('grow.learn.readingTime', {count: estimateReadingMinutes(lesson, language)})}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: {gap: SPACING.xs},
  readingTime: {flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.sm},
});
