import {screen} from '@testing-library/react-native';
import {TROMSO} from '../../../dev/scenarios/locations';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {pressControl, renderApp} from '../../../dev/testing/renderApp';

async function openTimetable(scenario = {}) {
  await renderApp({seed: seedNewUser, ...scenario});
  await pressControl('button', /Month timetable$/);
}

function seedDelayedFajr(context) {
  seedNewUser(context);
  const {calculation} = context.stores.settings.getData();
  const adjustmentsMin = {...calculation.adjustmentsMin, fajr: 12};
  context.stores.settings.changeSettings({calculation: {...calculation, adjustmentsMin}});
}

test('marks today, with its Hijri date and times', async () => {
  await openTimetable();
  expect(
    screen.getByLabelText(/^Today, Saturday 9 January, 1 Sha’ban 1448, Fajr 06:02, .*Isha 18:07$/),
  ).toBeOnTheScreen();
});

test('pages to the start of the next month', async () => {
  await openTimetable();
  await pressControl('button', 'Next month');
  expect(screen.getAllByLabelText(/ 1448, Fajr /)[0]).toHaveAccessibleName(/^Monday 1 February/);
});

test('omits AM and PM from the cells but not from the accessible name', async () => {
  await openTimetable({
    configure: fakes => fakes.systemSettings.setPreferences({uses24HourClock: false}),
  });
  expect(screen.getByLabelText(/^Today, .*Isha 6:07\sPM$/)).toHaveTextContent(/6:07$/);
});

test('marks only the days without a usable sunset as estimated', async () => {
  await openTimetable({now: '2027-05-15T12:00:00Z', seed: context => seedNewUser(context, TROMSO)});
  expect(screen.getByLabelText(/ 10 May, /)).not.toHaveAccessibleName(/Estimated/);
  expect(screen.getByLabelText(/ 25 May, /)).toHaveAccessibleName(/Estimated/);
});

test('says that Suhoor ends before a delayed Fajr only in a month with Ramadan', async () => {
  await openTimetable({seed: seedDelayedFajr});
  expect(screen.queryByText(/^Suhoor ends/)).toBeNull();
  await pressControl('button', 'Next month');
  expect(screen.getByText(/^Suhoor ends 12 minutes before/)).toBeOnTheScreen();
});
