import {act, fireEvent, screen} from '@testing-library/react-native';
import {CONNECTION_DELAY_MS} from '../../../dev/fakes/audioStream';
import {TOOL_SCENARIOS} from '../../../dev/scenarios/toolScenarios';
import {pressButtons} from '../../../dev/testing/pressButtons';
import {advanceTimers, pressControl, renderApp} from '../../../dev/testing/renderApp';

async function openTool(name) {
  const context = await renderApp(TOOL_SCENARIOS.tools);
  await pressControl('tab', 'Tools');
  await pressButtons(new RegExp(`^${name},`));
  return context;
}

function enterTexts(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

describe('Tasbih', () => {
  beforeEach(() => openTool('Tasbih'));

  test.each([
    ['Reset to 0', 0],
    ['Cancel', 21],
  ])('answering Reset with "%s" leaves %i', async (answer, count) => {
    await pressButtons('Reset', answer);
    expect(screen.getByLabelText(`Count, ${count} of 33`)).toBeOnTheScreen();
  });

  test('the Tools card shows the latest count', async () => {
    await pressButtons(/^Count,/, 'Back');
    expect(screen.getByText('22 of 33 counted')).toBeOnTheScreen();
  });

  test('a dhikr from Grow opens with its repeat count as the target', async () => {
    await pressButtons('Back');
    await pressControl('tab', 'Grow');
    await pressButtons('Count in Tasbih');
    expect(screen.getByLabelText('Count, 0 of 3')).toBeOnTheScreen();
  });

  test('accepts the largest custom target in Arabic digits', async () => {
    await pressControl('radio', 'Custom');
    enterTexts({'Counts in a round': '٩٩٩٩'});
    await pressButtons('Set target');
    expect(screen.getByLabelText('Count, 21 of 9999')).toBeOnTheScreen();
  });

  test('states the range of a custom target that is too large', async () => {
    await pressControl('radio', 'Custom');
    enterTexts({'Counts in a round': '10000'});
    expect(screen.getByText('Enter a whole number from 1 to 9999.')).toBeOnTheScreen();
  });

  test('a saved count of a custom phrase appears in the history', async () => {
    await pressButtons('Your own phrase');
    enterTexts({'Words to repeat': 'Ya Rahman'});
    await pressButtons('Add phrase', /^Count,/, 'Save', 'Tasbih history');
    expect(screen.getByLabelText('Delete Ya Rahman, 9 January 2027 · 15:19, 1')).toBeOnTheScreen();
  });
});

describe('Zakat', () => {
  beforeEach(() => openTool('Zakat'));

  test('asks for a missing price on Calculate', async () => {
    await pressButtons('Calculate');
    expect(screen.getByText('Enter today’s price, above zero.')).toBeOnTheScreen();
  });

  test('flags a negative amount as it is typed', () => {
    enterTexts({Debts: '-5'});
    expect(screen.getByText('This can’t be negative.')).toBeOnTheScreen();
  });

  test('flags an unfinished digit group only after blur', () => {
    enterTexts({Debts: '10 0'});
    expect(screen.queryByText(/^Check the commas/)).toBeNull();
    fireEvent(screen.getByLabelText('Debts'), 'blur');
    expect(screen.getByText(/^Check the commas/)).toBeOnTheScreen();
  });

  test('calculates an ambiguous amount only after a reading is selected', async () => {
    enterTexts({'Silver price per gram': '0,8', 'Cash and savings': '40.000'});
    await pressButtons('Calculate', '40000', 'Calculate');
    expect(screen.getByLabelText('Zakat due, 1,000.00')).toBeOnTheScreen();
  });

  test('keeps typed figures when going back is cancelled', async () => {
    enterTexts({Debts: '500'});
    await pressButtons('Back', 'Keep editing');
    expect(screen.getByLabelText('Debts')).toHaveDisplayValue('500');
  });

  test('goes back once discarding is confirmed', async () => {
    enterTexts({Debts: '500'});
    await pressButtons('Back', 'Discard');
    expect(screen.getByText('Close at hand')).toBeOnTheScreen();
  });

  test('goes back without confirmation after saving', async () => {
    enterTexts({'Silver price per gram': '0.8', 'Cash and savings': '1281'});
    await pressButtons('Calculate', 'Save calculation', 'Back', 'Back');
    expect(screen.getByText('Last saved: 32.03')).toBeOnTheScreen();
  });

  test('a result can be saved again after its deletion from the history', async () => {
    enterTexts({'Silver price per gram': '0.8', 'Cash and savings': '1281'});
    await pressButtons('Calculate', 'Save calculation', /^Saved/, /^Delete 9 January 2027/, 'Back');
    expect(screen.getByRole('button', {name: 'Save calculation'})).toBeOnTheScreen();
  });

  test('a reopened calculation gives the same result', async () => {
    await pressButtons('Saved calculations', /^20 January 2026/, 'Edit these figures', 'Calculate');
    expect(screen.getByLabelText('Zakat due, 524.99')).toBeOnTheScreen();
  });

  test('deletes a saved calculation', async () => {
    await pressButtons('Saved calculations', /^Delete 20 January 2026/);
    expect(screen.getAllByLabelText(/^Delete /)).toHaveLength(2);
  });
});

describe('Mecca Live', () => {
  let services;

  beforeEach(async () => {
    ({services} = await openTool('Mecca Live'));
  });

  test('does not connect before Play', () => {
    expect(services.audioStream.connections).toEqual([]);
  });

  test('the Tools card shows that the stream is playing', async () => {
    await pressButtons('Play', 'Back');
    await advanceTimers(CONNECTION_DELAY_MS);
    expect(screen.getByLabelText('Mecca Live, Playing now')).toBeOnTheScreen();
  });

  test('times out while its screen is closed', async () => {
    services.audioStream.setConnectionOutcome('buffering');
    await pressButtons('Play', 'Back');
    await advanceTimers(15_000);
    await pressButtons(/^Mecca Live,/);
    expect(screen.getByText('Stream unavailable, try again')).toBeOnTheScreen();
  });

  test('Retry reconnects after a failure', async () => {
    services.audioStream.setConnectionOutcome('error');
    await pressButtons('Play');
    await advanceTimers(CONNECTION_DELAY_MS);
    await pressButtons('Retry');
    expect(services.audioStream.connections).toHaveLength(2);
  });

  test('disables Play while offline', async () => {
    await act(async () => services.networkMonitor.setOnline(false));
    expect(screen.getByLabelText('Play')).toBeDisabled();
  });
});
