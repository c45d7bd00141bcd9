import {seedEstablishedUser} from '../dev/scenarios/seeds';
import {renderApp} from '../dev/testing/renderApp';

const LARGE_DATA_MODULES = [
  './content/duas.json',
  './content/hadith.json',
  './content/lessons.json',
  './content/reminders.json',
  './content/verses.json',
  './domain/cities/arabicIndex.generated.json',
  './domain/cities/cities.generated.json',
  './domain/cities/latinIndex.generated.json',
];

test('opening Today evaluates neither the cities nor the reading content', async () => {
  const evaluatedModules = [];
  for (const modulePath of LARGE_DATA_MODULES) {
    jest.doMock(modulePath, () => {
      evaluatedModules.push(modulePath);
      return jest.requireActual(modulePath);
    });
  }
  await renderApp({seed: seedEstablishedUser});
  expect(evaluatedModules).toEqual([]);
});
