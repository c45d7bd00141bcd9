import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../../components/ui';
import {getAuthoredText} from '../../../content/authoredText';
import type {Lesson} from '../../../content/types';
import {useLocale} from '../../../hooks/useLocale';

export function ReadLessonButton({lesson}: {lesson: Lesson}): ReactElement {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  return (
    <Button
      label={t('grow.learn.read')}
      accessibilityLabel={t('grow.learn.readLabel', {title: getAuthoredText(lesson, language)})}
      isCompact
      onPress={() => navigation.navigate('Lesson', {lessonId: lesson.id})}
    />
  );
}
