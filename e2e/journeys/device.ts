import type {Page} from '@playwright/test';
import {findWidgetEntry} from '../../dev/fakes/widgetPublisher';
import type {ZonedCoordinates} from '../../src/domain/geography';
import {openPreview} from '../support/preview';

/** Sets the device clock while the app stays in the foreground. */
export async function setClock(page: Page, now: string): Promise<void> {
  await page.evaluate(instant => window.preview.fakes.clock.setNow(instant), now);
}

/** Launches the app again at `now`, with the stored data of the current scenario. */
export async function restartAppAt(page: Page, now: string): Promise<void> {
  await openPreview(page, {...Object.fromEntries(new URL(page.url()).searchParams), now});
}

/** Changes the position, zone and clock in the background, then returns to the foreground. */
export async function moveDevice(
  page: Page,
  destination: ZonedCoordinates,
  now: string,
): Promise<void> {
  await page.evaluate(
    arrival => {
      const {appLifecycle, clock, locationProvider} = window.preview.fakes;
      appLifecycle.setActive(false);
      locationProvider.setCoordinates(arrival);
      clock.setTimeZone(arrival.timeZone);
      clock.setNow(arrival.now);
      appLifecycle.setActive(true);
    },
    {...destination, now},
  );
}

/** Delivers each alert up to `end` at its own time with the app in the background, as Android does. */
export async function deliverAlertsUntil(page: Page, end: string): Promise<void> {
  await page.evaluate(async endMs => {
    const {appLifecycle, clock, notificationScheduler} = window.preview.fakes;
    const getNextTriggerMs = () => notificationScheduler.listPending()[0]?.triggerMs ?? Infinity;
    appLifecycle.setActive(false);
    while (getNextTriggerMs() <= endMs) {
      clock.setNow(new Date(getNextTriggerMs()));
      await notificationScheduler.deliverDue();
    }
    clock.setNow(new Date(endMs));
  }, Date.parse(end));
}

/** Returns "title: body" of each notification that is not due yet, earliest first. */
export function listUpcomingAlerts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const {clock, notificationScheduler} = window.preview.fakes;
    return notificationScheduler
      .listPending()
      .filter(({triggerMs}) => triggerMs > clock.getNow().getTime())
      .map(({title, body}) => `${title}: ${body}`);
  });
}

export async function readNextAlert(page: Page): Promise<string | undefined> {
  return (await listUpcomingAlerts(page))[0];
}

/** Returns what the widgets draw at the device's time, or null if the snapshot does not cover it. */
export async function readWidget(page: Page) {
  const {snapshot, now} = await page.evaluate(() => {
    const {clock, widgetPublisher} = window.preview.fakes;
    return {snapshot: widgetPublisher.getSnapshot(), now: clock.getNow()};
  });
  const entry = snapshot && findWidgetEntry(snapshot, now);
  if (!entry) {
    return null;
  }
  const {times} = snapshot.days[entry.dayIndex];
  return {
    city: snapshot.labels.city,
    hijriDate: entry.hijriDate,
    nextPrayer: `${entry.nextName} ${entry.nextTime}`,
    prayedNames: times.filter(({mark}) => mark === 'prayed').map(({name}) => name),
  };
}
