import {z} from 'zod';
import {loadLessons} from '../../content/loaders';
import {LESSON_IDS} from '../../content/lookup';
import type {Lesson} from '../../content/types';

const lessonReferenceSchema = z.object({id: z.int()});

export const lessonProgressSchema = z.object({
  /** Stored, not derived, so that removing a log locks nothing. The first lesson is not listed. */
  unlocked: z.array(lessonReferenceSchema),
  finished: z.array(lessonReferenceSchema),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

type LessonStatus = 'locked' | 'open' | 'finished';

export interface LessonStep {
  lesson: Lesson;
  /** 1 for the first lesson. */
  lessonNumber: number;
  status: LessonStatus;
}

export interface LessonPath {
  steps: LessonStep[];
  /** The first unfinished lesson, which may be locked. */
  nextStep: LessonStep | undefined;
  finishedCount: number;
}

function includesLesson(references: {id: number}[], lessonId: number): boolean {
  return references.some(({id}) => id === lessonId);
}

function getLessonStatus({unlocked, finished}: LessonProgress, lessonId: number): LessonStatus {
  if (includesLesson(finished, lessonId)) {
    return 'finished';
  }
  return lessonId === LESSON_IDS[0] || includesLesson(unlocked, lessonId) ? 'open' : 'locked';
}

export function buildLessonPath(progress: LessonProgress): LessonPath {
  const steps = loadLessons().map((lesson, index) => ({
    lesson,
    lessonNumber: index + 1,
    status: getLessonStatus(progress, lesson.id),
  }));
  return {
    steps,
    nextStep: steps.find(({status}) => status !== 'finished'),
    finishedCount: steps.filter(({status}) => status === 'finished').length,
  };
}

export function getLessonStep({steps}: LessonPath, lessonId: number): LessonStep {
  const step = steps.find(({lesson}) => lesson.id === lessonId);
  if (!step) {
    throw new RangeError(`No lesson has lessonId ${lessonId}`);
  }
  return step;
}

export function hasLockedLessons(progress: LessonProgress): boolean {
  return LESSON_IDS.some(lessonId => getLessonStatus(progress, lessonId) === 'locked');
}

/** Opens one lesson after the first per completed day. Returns `progress` itself if none is new. */
export function unlockLessons(
  progress: LessonProgress,
  qualifyingDayCount: number,
): LessonProgress {
  const newReferences = LESSON_IDS.slice(0, 1 + qualifyingDayCount)
    .filter(lessonId => getLessonStatus(progress, lessonId) === 'locked')
    .map(id => ({id}));
  return newReferences.length === 0
    ? progress
    : {...progress, unlocked: [...progress.unlocked, ...newReferences]};
}

/** Returns `progress` itself unless the lesson is open. */
export function markLessonFinished(progress: LessonProgress, lessonId: number): LessonProgress {
  return getLessonStatus(progress, lessonId) === 'open'
    ? {...progress, finished: [...progress.finished, {id: lessonId}]}
    : progress;
}

/** Returns the number of further completed days that a locked lesson requires. */
export function countDaysUntilUnlock(
  {lessonNumber}: LessonStep,
  qualifyingDayCount: number,
): number {
  return Math.max(1, lessonNumber - 1 - qualifyingDayCount);
}
