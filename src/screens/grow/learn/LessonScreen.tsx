import {useRoute, type RouteProp} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StorageGate} from '../../../components/StorageGate';
import {Button, Screen, ScreenHeader} from '../../../components/ui';
import {getLessonStep, type LessonPath, type LessonStep} from '../../../domain/grow/lessonPath';
import {useAppContext} from '../../../hooks/useAppContext';
import {useLocale} from '../../../hooks/useLocale';
import type {GrowRoutes} from '../../../navigation/routes/growRoutes';
import {finishLesson} from '../../../tasks/grow/finishLesson';
import {LessonBlockView} from './LessonBlockView';
import {LessonFinishedCard} from './LessonFinishedCard';
import {LessonHero} from './LessonHero';
import {ReaderScrollView} from './ReaderScrollView';
import {useLessonPath} from './useLessonPath';

export function LessonScreen(): ReactElement {
  const {t} = useLocale();
  const {stores} = useAppContext();
  const {lessonId} = useRoute<RouteProp<GrowRoutes, 'Lesson'>>().params;
  const path = useLessonPath();
  const step = getLessonStep(path, lessonId);
  return (
    <Screen
      header={<ScreenHeader title={t(`grow.learn.units.${step.lesson.unit}`)} />}
      isScrollable={false}>
      <StorageGate requiredStores={[stores.lessonProgress]}>
        <LessonReader key={lessonId} step={step} path={path} />
      </StorageGate>
    </Screen>
  );
}

function LessonReader({step, path}: {step: LessonStep; path: LessonPath}): ReactElement {
  const {t} = useLocale();
  const context = useAppContext();
  const {lesson, lessonNumber, status} = step;
  const [initialStatus] = useState(status);
  return (
    <ReaderScrollView scrollsToEndOnResize={status !== initialStatus}>
      <LessonHero
        lesson={lesson}
        label={t('grow.learn.lessonNumber', {value: lessonNumber, total: path.steps.length})}
      />
      {lesson.blocks.map((block, index) => (
        <LessonBlockView key={index} block={block} />
      ))}
      {status === 'open' && (
        <Button
          label={t('grow.learn.finish')}
          icon="check"
          onPress={() => finishLesson(context, lesson.id)}
        />
      )}
      {status === 'finished' && <LessonFinishedCard path={path} />}
    </ReaderScrollView>
  );
}
