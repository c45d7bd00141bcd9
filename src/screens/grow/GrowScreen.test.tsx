import {screen} from '@testing-library/react-native';
import {seedEstablishedUser, seedNewUser} from '../../../dev/scenarios/seeds';
import {
  advanceTimers,
  pressControl,
  renderApp,
  restartApp,
  setClock,
} from '../../../dev/testing/renderApp';
import * as loaders from '../../content/loaders';
import {selectCheckInResponse} from '../../domain/companion/checkIn';
import {selectDailyContent} from '../../domain/grow/dailyContent';

const {verse, hadith, dua, reminder} = selectDailyContent('2027-01-09');
const MARK_CHALLENGE_LABEL = 'Done: mark today’s challenge';
const UNDO_CHALLENGE_LABEL = 'Challenge done. Undo';

async function renderGrow(scenario = {}) {
  const context = await renderApp({seed: seedNewUser, ...scenario});
  await pressControl('tab', context.stores.locale.getState().t('common.tabs.Grow'));
  return context;
}

async function pressCounter(pressCount) {
  for (let index = 0; index < pressCount; index++) {
    await pressControl('button', /^Tap to count,/);
  }
}

describe('daily content', () => {
  test('shows the verse, hadith, dua and reminder of the date', async () => {
    await renderGrow();
    for (const {text} of [verse, hadith, dua, reminder]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('reveals the Arabic of the hadith on request', async () => {
    await renderGrow();
    expect(screen.queryByText(hadith.arabic)).toBeNull();
    await pressControl('button', 'Arabic');
    expect(screen.getByText(hadith.arabic)).toBeOnTheScreen();
  });

  test('shows only the Arabic of a dua in the Arabic interface', async () => {
    await renderGrow({
      seed: context => {
        seedNewUser(context);
        context.stores.settings.changeSettings({language: 'ar'});
      },
    });
    expect(
      [dua.arabic, dua.transliteration, dua.text].filter(text => screen.queryByText(text)),
    ).toEqual([dua.arabic]);
  });

  test('opens a repeated dua in Tasbih with its count', async () => {
    await renderGrow();
    await pressControl('button', 'Count in Tasbih');
    expect(screen.getByLabelText('Count, 0 of 3')).toBeOnTheScreen();
  });

  test('shares a verse with its citation', async () => {
    const {services} = await renderGrow();
    await pressControl('button', 'Share: Verse of the day');
    expect(services.shareSheet.sharedTexts.getState()).toEqual([
      `${verse.arabic}\n\n${verse.text}\n\nAr-Rahman 55:60`,
    ]);
  });

  test('reports a failure to share', async () => {
    await renderGrow({configure: fakes => fakes.shareSheet.setFailing(true)});
    await pressControl('button', 'Share: Hadith');
    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
  });
});

describe('Saved', () => {
  test('starts with an empty state', async () => {
    await renderGrow();
    await pressControl('button', 'Saved');
    expect(screen.getByText('Keep what moves you')).toBeOnTheScreen();
  });

  test('lists a reminder after a restart on a later day', async () => {
    const {services} = await renderGrow();
    await pressControl('button', 'Save: Reminder');
    services.clock.setNow('2027-01-12T12:00:00Z');
    await restartApp(services);
    await pressControl('tab', 'Grow');
    await pressControl('button', 'Saved');
    expect(screen.getByText(reminder.text)).toBeOnTheScreen();
  });
});

describe('challenge', () => {
  test('is done on Grow after Done on Today', async () => {
    await renderApp({seed: seedNewUser});
    await pressControl('button', MARK_CHALLENGE_LABEL);
    await pressControl('tab', 'Grow');
    expect(screen.getByText('May Allah accept it')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await renderApp({seed: seedNewUser});
    await pressControl('button', MARK_CHALLENGE_LABEL);
    await pressControl('button', UNDO_CHALLENGE_LABEL);
    expect(screen.getByLabelText(MARK_CHALLENGE_LABEL)).toBeOnTheScreen();
  });

  test.each([
    ['stays done until Fajr', '2027-01-10T05:50:00Z', UNDO_CHALLENGE_LABEL],
    ['is replaced at Fajr', '2027-01-10T06:10:00Z', MARK_CHALLENGE_LABEL],
  ])('%s', async (_, instant, expectedLabel) => {
    const {services} = await renderApp({seed: seedNewUser});
    await pressControl('button', MARK_CHALLENGE_LABEL);
    await setClock(services, instant);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('fills its day of the Ramadan strip', async () => {
    await renderGrow({now: '2027-02-10T12:00:00Z'});
    await pressControl('button', MARK_CHALLENGE_LABEL);
    expect(screen.getByLabelText('Day 3, done')).toBeOnTheScreen();
  });
});

describe('adhkar', () => {
  test('moves to the next dua when the count completes, ignoring an extra tap', async () => {
    await renderGrow();
    await pressControl('button', /^After-prayer adhkar/);
    await pressCounter(4);
    await advanceTimers(500);
    expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  });

  test('pulses on each tap, and strongly on the last', async () => {
    const {services} = await renderGrow();
    await pressControl('button', /^After-prayer adhkar/);
    await pressCounter(3);
    expect(services.haptics.pulses.getState()).toEqual(['light', 'light', 'strong']);
  });

  test('keeps its count across a restart', async () => {
    const {services} = await renderGrow();
    await pressControl('button', /^After-prayer adhkar/);
    await pressCounter(2);
    await restartApp(services);
    await pressControl('tab', 'Grow');
    await pressControl('button', /^After-prayer adhkar/);
    expect(screen.getByLabelText('Tap to count, 2 of 3')).toBeOnTheScreen();
  });

  test('shows the finished state after the last dua', async () => {
    await renderGrow();
    await pressControl('button', /^After-prayer adhkar/);
    for (let duaIndex = 0; duaIndex < 9; duaIndex++) {
      await pressControl('button', 'Next dhikr');
    }
    await pressCounter(1);
    await advanceTimers(500);
    expect(screen.getByText(/Your adhkar are complete/)).toBeOnTheScreen();
  });
});

describe('Learn', () => {
  test('a locked lesson does not open', async () => {
    await renderGrow();
    await pressControl('button', 'See all lessons');
    await pressControl('button', 'Why we pray, Locked');
    expect(screen.queryByText('Lesson 2 of 30')).not.toBeOnTheScreen();
  });

  test('a finished lesson says what opens the next', async () => {
    await renderGrow();
    await pressControl('button', 'Read: Beginning with intention');
    await pressControl('button', 'Finish lesson');
    expect(screen.getByText('Opens after one more completed day')).toBeOnTheScreen();
  });

  test('a finished lesson leads to the next open lesson', async () => {
    await renderGrow({seed: seedEstablishedUser});
    await pressControl('button', 'Read: Beginning with intention');
    await pressControl('button', 'Finish lesson');
    await pressControl('button', 'Read: Why we pray');
    expect(screen.getByText('Lesson 2 of 30')).toBeOnTheScreen();
  });
});

describe('companion', () => {
  test('lights a pane for a logged prayer', async () => {
    await renderApp({seed: seedEstablishedUser});
    await pressControl('checkbox', /Asr/);
    expect(screen.getByText('Three lights are lit')).toBeOnTheScreen();
  });

  test('answers a check-in with a passage and a step', async () => {
    const {passage, step} = selectCheckInResponse('tired', '2027-01-09', 0);
    await renderApp({seed: seedNewUser});
    await pressControl('button', /Check in$/);
    await pressControl('button', 'Tired');
    expect(screen.getByText(passage.text)).toBeOnTheScreen();
    expect(screen.getByText(step.en)).toBeOnTheScreen();
  });

  test('loads no large content file for Today', async () => {
    const loaderSpies = ['loadVerses', 'loadHadith', 'loadDuas', 'loadLessons'].map(name =>
      jest.spyOn(loaders, name),
    );
    await renderApp({seed: seedEstablishedUser});
    expect(loaderSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });
});
