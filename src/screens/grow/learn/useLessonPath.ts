import {useMemo} from 'react';
import {useStore} from 'zustand';
import {buildLessonPath, type LessonPath} from '../../../domain/grow/lessonPath';
import {useAppContext} from '../../../hooks/useAppContext';

export function useLessonPath(): LessonPath {
  const progress = useStore(useAppContext().stores.lessonProgress, state => state.data);
  return useMemo(() => buildLessonPath(progress), [progress]);
}
