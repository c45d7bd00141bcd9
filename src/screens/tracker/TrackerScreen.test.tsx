import {fireEvent, screen} from '@testing-library/react-native';
import {seedEstablishedUser} from '../../../dev/scenarios/seeds';
import {TRACKER_SCENARIOS} from '../../../dev/scenarios/trackerScenarios';
import {pressControl, renderApp, restartApp, setClock} from '../../../dev/testing/renderApp';

async function openTracker(scenarioName = 'tracker') {
  const context = await renderApp(TRACKER_SCENARIOS[scenarioName]);
  await pressControl('tab', 'Tracker');
  return context;
}

function openDay(dateText) {
  fireEvent.press(screen.getAllByLabelText(new RegExp(`^${dateText}, Fajr`))[0]);
}

describe('history', () => {
  test('no streak is shown until an unreadable month is read', async () => {
    const {services} = await openTracker('tracker-unreadable');
    expect(screen.queryByText('Current streak')).toBeNull();
    services.keyValueStorage.clearFailures();
    fireEvent.press(screen.getAllByLabelText('Retry')[0]);
    expect(await screen.findByLabelText('Current streak, 12 days')).toBeOnTheScreen();
  });

  test("the streak lasts until Fajr while last night's Isha is unlogged", async () => {
    const {services} = await openTracker('tracker-after-midnight');
    expect(screen.getByLabelText('Current streak, 12 days')).toBeOnTheScreen();
    await setClock(services, '2027-01-10T06:01:00Z');
    expect(screen.getByLabelText('Current streak, 0 days')).toBeOnTheScreen();
  });

  test("a bar shows its day's figures", async () => {
    await openTracker();
    fireEvent.press(screen.getByLabelText(/^Monday 4 January:/));
    expect(screen.getByText('On time 3, Late 2')).toBeOnTheScreen();
  });

  test('the calendar pages by year through a long history', async () => {
    await openTracker('tracker-ten-years');
    fireEvent.press(screen.getByLabelText('Previous year'));
    expect(screen.getByText('January 2026')).toBeOnTheScreen();
  });
});

describe('day editor', () => {
  test('a changed status appears in the grid and the calendar', async () => {
    await openTracker();
    openDay('Thursday 7 January');
    await pressControl('radio', 'Fajr, Missed');
    expect(screen.getAllByLabelText(/^Thursday 7 January, Fajr Missed/)).toHaveLength(2);
  });

  test('pressing the selected status removes the log', async () => {
    await openTracker();
    openDay('Saturday 9 January');
    await pressControl('radio', 'Fajr, On time');
    expect(screen.getByText(/1 of 5 prayed/)).toBeOnTheScreen();
  });

  test('day 8 opens read-only and says why', async () => {
    await openTracker();
    openDay('Friday 1 January');
    expect(screen.getByText(/today and the 7 days before it/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Fajr, Late')).toBeNull();
  });
});

describe('pause', () => {
  test('a backdated pause is stored with muted alerts', async () => {
    const {stores} = await openTracker();
    await pressControl('button', /^Pause tracking/);
    await pressControl('button', 'Previous day');
    await pressControl('radio', 'Isha');
    await pressControl('switch', /^Mute prayer alerts/);
    await pressControl('button', 'Start pause');
    expect(stores.tracking.getData().pauses).toMatchObject([
      {start: {date: '2027-01-08', prayer: 'isha'}, end: null, mutesAlerts: true},
    ]);
  });

  test('resuming on Today requires the current prayer again', async () => {
    await renderApp(TRACKER_SCENARIOS['tracker-paused']);
    await pressControl('button', 'Resume');
    await pressControl('button', 'Resume tracking');
    expect(screen.getByLabelText('Prayed Dhuhr, Excused')).toBeOnTheScreen();
    expect(screen.getByLabelText('Prayed Asr, Not logged yet')).toBeOnTheScreen();
  });

  test('resuming after sunrise leaves Fajr excused', async () => {
    const {services} = await renderApp(TRACKER_SCENARIOS['tracker-paused']);
    await setClock(services, '2027-01-10T10:00:00Z');
    await pressControl('button', 'Resume');
    await pressControl('button', 'Resume tracking');
    expect(screen.getByLabelText('Prayed Fajr, Excused')).toBeOnTheScreen();
  });

  test('a pause that ends mid-day in Ramadan brings no fasting challenge', async () => {
    const {services} = await renderApp(TRACKER_SCENARIOS['tracker-paused']);
    await setClock(services, '2027-02-09T13:00:00Z');
    await pressControl('button', 'Resume');
    await pressControl('button', 'Resume tracking');
    expect(screen.getByText('Ramadan challenge')).toBeOnTheScreen();
    expect(screen.queryByText(/^Break your fast/)).toBeNull();
  });

  test('removing a pause can be undone', async () => {
    const {stores} = await renderApp(TRACKER_SCENARIOS['tracker-paused']);
    const {pauses} = stores.tracking.getData();
    await pressControl('button', 'Resume');
    await pressControl('button', 'Remove this pause');
    expect(stores.tracking.getData().pauses).toEqual([]);
    await pressControl('button', 'Undo');
    expect(stores.tracking.getData().pauses).toEqual(pauses);
  });
});

describe('milestone', () => {
  const TITLE = '7 days, all five prayers';

  async function reachMilestone() {
    const context = await renderApp(TRACKER_SCENARIOS['tracker-milestone']);
    await pressControl('checkbox', /^Prayed Isha/);
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    return context;
  }

  test('offers the streak card', async () => {
    await reachMilestone();
    await pressControl('button', 'Share your streak');
    expect(screen.getByLabelText('Share image')).toBeOnTheScreen();
  });

  test('is not repeated when the log is removed and added again', async () => {
    await reachMilestone();
    await pressControl('checkbox', /^Prayed Isha/);
    await pressControl('checkbox', /^Prayed Isha/);
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('stays closed after a restart', async () => {
    const {services} = await reachMilestone();
    await pressControl('button', 'Close');
    await restartApp(services);
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('is not derived from a partly unreadable history', async () => {
    await renderApp({
      seed: seedEstablishedUser,
      configure: fakes => fakes.keyValueStorage.failReads(key => key.endsWith('2026-12')),
    });
    expect(screen.queryByText(TITLE)).toBeNull();
  });
});

describe('sharing', () => {
  async function openShareScreen(scenarioName) {
    const context = await openTracker(scenarioName);
    await pressControl('button', 'Share');
    return context;
  }

  test('the captured card goes to the share sheet', async () => {
    const {services} = await openShareScreen();
    await pressControl('button', 'Share image');
    expect(services.shareSheet.sharedFiles.getState()).toEqual([
      {uri: 'file:///capture-1080x1350.png', mimeType: 'image/png'},
    ]);
  });

  test('a failure is shown', async () => {
    const {services} = await openShareScreen();
    services.shareSheet.setFailing(true);
    await pressControl('button', 'Share image');
    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });

  test('dates appear only on request', async () => {
    await openShareScreen();
    expect(screen.queryByText('28 December – 8 January')).toBeNull();
    await pressControl('switch', 'Show dates');
    expect(screen.getByText('28 December – 8 January')).toBeOnTheScreen();
  });

  test('dates cannot be requested for a period with a pause', async () => {
    await openShareScreen('tracker-paused');
    expect(screen.getByLabelText('Share image')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', {name: 'Show dates'})).toBeNull();
  });
});
