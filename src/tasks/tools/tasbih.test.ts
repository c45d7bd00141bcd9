import {buildTasbihHistory} from '../../../dev/scenarios/toolSeeds';
import {createTestContext, loadContext} from '../../../dev/testing/testContext';
import {loadPresetPhrases} from '../../content/loaders';
import {getCounter} from '../../domain/tasbih/counter';
import {listSessions} from '../../domain/tasbih/history';
import {parseCustomPhrase} from '../../domain/tasbih/phrase';
import {changeCounter, countTap, undoTap} from './tasbihCounter';
import {deleteSession, saveCount} from './tasbihHistory';
import {addPhrase, openDhikr, removePhrase, selectPhrase} from './tasbihPhrases';

const [FIRST_PRESET, SECOND_PRESET] = loadPresetPhrases();
const CUSTOM_PHRASE = parseCustomPhrase('Ya Rahman').phrase;
const SEEDED_SESSION_COUNT = 200;

let context;

beforeEach(async () => {
  context = await createTestContext({
    seed: ({stores}) =>
      stores.tasbihHistory.updateData(() => buildTasbihHistory(SEEDED_SESSION_COUNT)),
  });
  context.services.keyValueStorage.writtenKeys.length = 0;
});

const getActiveCounter = () => getCounter(context.stores.tasbihCounters.getData());
const getSessions = () => listSessions(context.stores.tasbihHistory.getData());

function countTaps(tapCount) {
  for (let index = 0; index < tapCount; index++) {
    countTap(context);
  }
}

async function listWrittenKeys() {
  await context.stores.persistence.flushWrites();
  return [...new Set(context.services.keyValueStorage.writtenKeys)];
}

async function restartContext() {
  await context.stores.persistence.flushWrites();
  context = await loadContext(context.services);
}

describe('counting', () => {
  test('pulses strongly at the target and its multiples', () => {
    changeCounter(context, {target: 2});
    countTaps(5);
    expect(context.services.haptics.pulses.getState().join()).toBe(
      'light,strong,light,strong,light',
    );
  });

  test('writes only the counter document', async () => {
    countTaps(33);
    expect(await listWrittenKeys()).toEqual(['tasbihCounters']);
  });

  test('a burst of taps, its phrase and its target survive a restart', async () => {
    addPhrase(context, CUSTOM_PHRASE);
    changeCounter(context, {target: 70});
    countTaps(100);
    await restartContext();
    expect(getActiveCounter()).toEqual({id: CUSTOM_PHRASE.id, count: 100, target: 70});
  });

  test.each([
    [2, 1],
    [0, 0],
  ])('undo takes a count of %i to %i', (tapCount, expected) => {
    countTaps(tapCount);
    undoTap(context);
    expect(getActiveCounter().count).toBe(expected);
  });
});

describe('phrases', () => {
  test('a dhikr opens with its own target', () => {
    countTaps(5);
    openDhikr(context, SECOND_PRESET, 100);
    expect(getActiveCounter()).toMatchObject({count: 0, target: 100});
  });

  test('switching phrase keeps the count in progress', () => {
    countTaps(5);
    openDhikr(context, SECOND_PRESET, 100);
    countTaps(2);
    selectPhrase(context, FIRST_PRESET.id);
    expect(getActiveCounter()).toMatchObject({count: 5, target: 33});
  });

  test('reopening a dhikr resumes its count', () => {
    openDhikr(context, SECOND_PRESET, 100);
    countTaps(7);
    openDhikr(context, SECOND_PRESET, 100);
    expect(getActiveCounter().count).toBe(7);
  });

  test('removing a phrase saves its count', async () => {
    addPhrase(context, CUSTOM_PHRASE);
    countTaps(7);
    await removePhrase(context, CUSTOM_PHRASE);
    expect(getSessions()[0]).toMatchObject({phrase: CUSTOM_PHRASE.name, count: 7});
  });

  test('removing the active phrase selects the first preset', async () => {
    addPhrase(context, CUSTOM_PHRASE);
    await removePhrase(context, CUSTOM_PHRASE);
    expect(getActiveCounter().id).toBe(FIRST_PRESET.id);
  });
});

describe('history', () => {
  test('saving twice records the count once', async () => {
    countTaps(12);
    await Promise.all([saveCount(context, FIRST_PRESET), saveCount(context, FIRST_PRESET)]);
    await restartContext();
    expect(getSessions()).toHaveLength(SEEDED_SESSION_COUNT + 1);
  });

  test('saving rewrites only the current month', async () => {
    countTaps(12);
    await saveCount(context, FIRST_PRESET);
    expect(await listWrittenKeys()).toEqual(['tasbihCounters', 'tasbihHistory/2027-01']);
  });

  test('saving keeps the count if a month is unreadable', async () => {
    context.services.keyValueStorage.failReads(key => key === 'tasbihHistory/2026-12');
    await restartContext();
    countTaps(12);
    await saveCount(context, FIRST_PRESET);
    expect(getActiveCounter().count).toBe(12);
  });

  test('a deleted session is absent after a restart', async () => {
    const [session, ...otherSessions] = getSessions();
    deleteSession(context, session);
    await restartContext();
    expect(getSessions()).toEqual(otherSessions);
  });

  test('undo restores a deleted session at its index', () => {
    const sessions = getSessions();
    deleteSession(context, sessions[3]);
    context.stores.snackbar.getState().snackbar.action.onPress();
    expect(getSessions()).toEqual(sessions);
  });
});
