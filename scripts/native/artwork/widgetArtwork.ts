import {createElement} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';
import {WidgetPreview} from '../../../dev/preview/widgets/WidgetPreview';
import {WIDGET_SIZES, type WidgetFamily} from '../../../dev/preview/widgets/widgetStyles';
import {LONDON} from '../../../dev/scenarios/locations';
import type {Language} from '../../../src/domain/language';
import {createPrayerCalendar} from '../../../src/domain/prayerCalendar';
import {DEFAULT_CALCULATION_SETTINGS} from '../../../src/domain/prayerTimes';
import type {PrayerLog} from '../../../src/domain/tracker/prayerLog';
import {buildSnapshot} from '../../../src/domain/widgets/buildSnapshot';
import type {WidgetSnapshot} from '../../../src/domain/widgets/snapshot';
import {createLocale} from '../../../src/i18n/locale';
import {createWidgetLocale} from '../../../src/tasks/widgets/createWidgetLocale';
import {COLORS_BY_SCHEME, type ColorScheme} from '../../../src/theme/colors';
import {FONT_FAMILIES} from '../../../src/theme/typography';
import {LANTERN_URL, readDataUrl, type Artwork} from './iconArtwork';

const SAMPLE_NOW = new Date('2027-01-09T15:19:00Z');
const SAMPLE_LOG: PrayerLog = {id: 'sample', status: 'onTime', loggedAt: SAMPLE_NOW.getTime()};
const SAMPLE_LOGS = {
  '2027-01': {'2027-01-09': {fajr: SAMPLE_LOG, dhuhr: SAMPLE_LOG, asr: SAMPLE_LOG}},
};
const DEVICE_ZONE = {timeZone: 'UTC', getUtcOffsetMin: () => 0};

const FONT_FACES = [FONT_FAMILIES.medium, FONT_FAMILIES.bold].map(family => {
  const url = readDataUrl(`assets/fonts/${family}.ttf`, 'font/ttf');
  return `@font-face {font-family: ${family}; src: url(${url})}`;
});

function buildSampleSnapshot(language: Language): WidgetSnapshot {
  const calendar = createPrayerCalendar(LONDON, DEFAULT_CALCULATION_SETTINGS, DEVICE_ZONE);
  const appLocale = createLocale({language, uses24HourClock: true});
  const locale = createWidgetLocale(appLocale, calendar, LONDON);
  return buildSnapshot({calendar, logsByMonth: SAMPLE_LOGS, locale}, SAMPLE_NOW);
}

/** Draws a widget for Android's widget picker. */
export function drawWidget(family: WidgetFamily, language: Language, scheme: ColorScheme): Artwork {
  const element = createElement(WidgetPreview, {
    family,
    snapshot: buildSampleSnapshot(language),
    now: SAMPLE_NOW,
    colors: COLORS_BY_SCHEME[scheme],
    lanternUrl: LANTERN_URL,
  });
  const html = `<style>${FONT_FACES.join('')}</style>${renderToStaticMarkup(element)}`;
  return {html, ...WIDGET_SIZES[family]};
}
