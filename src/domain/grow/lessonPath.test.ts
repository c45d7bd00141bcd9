import {
  buildLessonPath,
  countDaysUntilUnlock,
  hasLockedLessons,
  markLessonFinished,
  unlockLessons,
} from './lessonPath';

const NO_PROGRESS = {unlocked: [], finished: []};

function listFirstStatuses(progress) {
  return buildLessonPath(progress)
    .steps.slice(0, 4)
    .map(({status}) => status);
}

test('only the first lesson is open at the start', () => {
  expect(listFirstStatuses(NO_PROGRESS)).toEqual(['open', 'locked', 'locked', 'locked']);
});

test('each qualifying day opens one more lesson', () => {
  expect(listFirstStatuses(unlockLessons(NO_PROGRESS, 2))).toEqual([
    'open',
    'open',
    'open',
    'locked',
  ]);
});

test.each([
  [28, true],
  [29, false],
])('after %d qualifying days, hasLockedLessons is %s', (dayCount, expected) => {
  expect(hasLockedLessons(unlockLessons(NO_PROGRESS, dayCount))).toBe(expected);
});

test('finishing a lesson does not open the next', () => {
  expect(buildLessonPath(markLessonFinished(NO_PROGRESS, 7001)).nextStep).toMatchObject({
    lessonNumber: 2,
    status: 'locked',
  });
});

test('a locked lesson cannot be finished', () => {
  expect(markLessonFinished(NO_PROGRESS, 7002)).toBe(NO_PROGRESS);
});

test('finishing a lesson twice stores it once', () => {
  expect(markLessonFinished(markLessonFinished(NO_PROGRESS, 7001), 7001).finished).toEqual([
    {id: 7001},
  ]);
});

test('the fourth lesson is two days away after one qualifying day', () => {
  expect(countDaysUntilUnlock(buildLessonPath(NO_PROGRESS).steps[3], 1)).toBe(2);
});
