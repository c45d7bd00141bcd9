import {buildSnapshot} from '../../src/domain/widgets/buildSnapshot';
import {createLocale} from '../../src/i18n/locale';
import {createWidgetLocale} from '../../src/tasks/widgets/createWidgetLocale';
import {DEFAULT_NOW} from '../fakes/clock';
import {LONDON} from '../scenarios/locations';
import {createTestCalendar} from './testCalendar';

/** Returns a widget snapshot in English, with 24-hour times. */
export function createTestSnapshot({location = LONDON, now = DEFAULT_NOW, logsByMonth = {}} = {}) {
  const calendar = createTestCalendar(location);
  const appLocale = createLocale({language: 'en', uses24HourClock: true});
  const locale = createWidgetLocale(appLocale, calendar, location);
  return buildSnapshot({calendar, logsByMonth, locale}, new Date(now));
}
