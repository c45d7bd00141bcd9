import {markLessonFinished} from '../../domain/grow/lessonPath';
import type {AppContext} from '../appContext';

export function finishLesson({services, stores}: AppContext, lessonId: number): void {
  if (stores.lessonProgress.updateData(progress => markLessonFinished(progress, lessonId))) {
    services.haptics.playPulse('success');
  }
}
