import {act, screen} from '@testing-library/react-native';
import {JAKARTA, OSLO, TROMSO} from '../../../dev/scenarios/locations';
import {seedNewUser} from '../../../dev/scenarios/seeds';
import {renderApp, setClock} from '../../../dev/testing/renderApp';
import * as dayPeriod from '../../domain/dayPeriod';

function renderTodayAt(now, location) {
  return renderApp({
    now,
    timeZone: location?.timeZone,
    seed: context => seedNewUser(context, location),
  });
}

describe('times', () => {
  test('shows all six times', async () => {
    await renderTodayAt('2027-01-09T15:19:00Z');
    expect(
      screen.getAllByLabelText(/^(Fajr|Sunrise|Dhuhr|Asr|Maghrib|Isha), \d\d:\d\d/),
    ).toHaveLength(6);
  });

  test('offers a toggle for the five prayers but not for sunrise', async () => {
    await renderTodayAt('2027-01-09T15:19:00Z');
    expect(
      screen.getAllByRole('checkbox', {name: /Fajr|Sunrise|Dhuhr|Asr|Maghrib|Isha/}),
    ).toHaveLength(5);
  });

  test("names Friday's Dhuhr Jumu'ah", async () => {
    await renderTodayAt('2027-01-08T15:00:00Z');
    expect(screen.getByLabelText(/^Jumu’ah, 12:0\d/)).toBeOnTheScreen();
  });

  test("uses the device's 12-hour format", async () => {
    await renderApp({
      configure: fakes => fakes.systemSettings.setPreferences({uses24HourClock: false}),
      seed: seedNewUser,
    });
    expect(screen.getByLabelText(/^Asr, 1:54\sPM/)).toBeOnTheScreen();
  });

  test("shows the location's date when the device is in another zone", async () => {
    await renderApp({now: '2027-01-09T23:00:00Z', seed: context => seedNewUser(context, JAKARTA)});
    expect(screen.getByText('Sunday 10 January · Jakarta')).toBeOnTheScreen();
  });

  test('labels a day without sunset as estimated', async () => {
    await renderTodayAt('2027-06-21T12:00:00Z', TROMSO);
    expect(screen.getByText(/times are estimated/)).toBeOnTheScreen();
  });

  test('changes the date at midnight', async () => {
    const {services} = await renderTodayAt('2027-01-09T23:59:59Z');
    await setClock(services, '2027-01-10T00:00:00Z');
    expect(screen.getByText('Sunday 10 January · London')).toBeOnTheScreen();
  });
});

describe('countdown', () => {
  test('runs to the next prayer', async () => {
    await renderTodayAt('2027-01-09T15:19:00Z');
    expect(screen.getByRole('timer')).toHaveAccessibleName('Maghrib in 0 hours 53 minutes');
  });

  test('does not skip an Isha that starts after midnight', async () => {
    await renderTodayAt('2027-06-22T00:05:00+02:00', OSLO);
    expect(screen.getByRole('timer')).toHaveAccessibleName('Isha in 0 hours 7 minutes');
  });

  test('follows a clock that is set backwards', async () => {
    const {services} = await renderTodayAt('2027-01-09T15:19:00Z');
    await setClock(services, '2027-01-09T10:00:00Z');
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^Dhuhr in 2 hours/);
  });

  test('is current immediately on return from the background', async () => {
    const {services} = await renderTodayAt('2027-01-09T15:19:00Z');
    await act(async () => services.appLifecycle.setActive(false));
    services.clock.setNow('2027-01-09T17:00:00Z');
    await act(async () => services.appLifecycle.setActive(true));
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^Isha in 1 hour/);
  });

  test('advances each second', async () => {
    const {services} = await renderTodayAt('2027-01-09T15:19:00Z');
    await setClock(services, '2027-01-09T15:19:01Z');
    expect(screen.getByRole('timer')).toHaveTextContent(/0:52:59/);
  });

  test('ticks without rendering the rest of the screen', async () => {
    const {services} = await renderTodayAt('2027-01-09T15:19:00Z');
    const listDisplayedTimes = jest.spyOn(dayPeriod, 'listDisplayedTimes');
    await setClock(services, '2027-01-09T15:19:01Z');
    expect(listDisplayedTimes).not.toHaveBeenCalled();
  });
});

describe('Ramadan', () => {
  test("labels the next Iftar as tomorrow's once today's has begun", async () => {
    await renderTodayAt('2027-02-08T17:03:00Z');
    expect(screen.getByText('Tomorrow: Suhoor ends 05:33 · Iftar 17:05')).toBeOnTheScreen();
  });

  test('does not read the last minute before Iftar as 0 minutes', async () => {
    await renderTodayAt('2027-02-08T17:02:01Z');
    expect(screen.getByRole('timer')).toHaveAccessibleName('Iftar in less than a minute');
  });

  test('counts down to the end of Suhoor from the Maghrib before the first fast', async () => {
    await renderTodayAt('2027-02-07T17:30:00Z');
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^Suhoor ends in/);
  });

  test('counts down to Iftar during the fast', async () => {
    await renderTodayAt('2027-02-08T10:00:00Z');
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^Iftar in/);
  });

  test('names the coming night after Maghrib', async () => {
    await renderTodayAt('2027-02-15T21:00:00Z');
    expect(screen.getByText('Night of 9 Ramadan 1448')).toBeOnTheScreen();
  });
});
