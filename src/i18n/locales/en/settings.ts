export const settings = {
  title: 'Settings',
  location: {sources: {gps: 'Follows you when you travel', manual: 'Stays until you change it'}},
  prayerTimes: 'Prayer times',
  twilightSummary: 'Today: Fajr {{fajr}} · Isha {{isha}}',
  method: {
    title: 'Calculation method',
    recommended: 'Suggested for {{city}}',
    others: 'Other methods',
    footnote:
      'An angle is how far the sun is below the horizon. A larger one means an earlier Fajr and a later Isha.',
    names: {
      MWL: 'Muslim World League',
      ISNA: 'ISNA (North America)',
      Egypt: 'Egyptian Survey Authority',
      UmmAlQura: 'Umm al-Qura (Makkah)',
      Karachi: 'Karachi',
      Dubai: 'Dubai',
      Singapore: 'Singapore (MUIS)',
      Tehran: 'Tehran (Institute of Geophysics)',
      Turkey: 'Turkey (Diyanet)',
      Indonesia: 'Indonesia (Kemenag)',
      Malaysia: 'Malaysia (JAKIM)',
      Qatar: 'Qatar',
      Kuwait: 'Kuwait',
      MoonsightingCommittee: 'Moonsighting Committee',
    },
    fajrAngle: 'Fajr {{angle}}°',
    maghribAngle: 'Maghrib {{angle}}°',
    ishaAngle: 'Isha {{angle}}°',
    ishaInterval: 'Isha {{intervalMin}} minutes after Maghrib',
    ishaRamadanInterval:
      'Isha {{intervalMin}} minutes after Maghrib, and {{ramadanIntervalMin}} in Ramadan',
    seasonal: 'seasonal limits',
    keepInterval: 'Keep 90 minutes all year',
    keepIntervalNote: 'Umm al-Qura’s Isha is otherwise 120 minutes after Maghrib in Ramadan.',
  },
  asr: {
    title: 'Asr school',
    explanation:
      'Asr begins when an object’s noon shadow has grown by its own height, or by twice that in the Hanafi school.',
    Shafi: {name: 'Shafi’i', description: 'The earlier time, also Maliki and Hanbali'},
    Hanafi: {name: 'Hanafi', description: 'The later time'},
  },
  highLatitude: {
    title: 'High-latitude rule',
    explanation:
      'Beyond 48° north or south, summer twilight can last all night. This rule limits how early Fajr and how late Isha can be.',
    seasonalSummary: 'Your method’s own seasonal limits',
    seasonalNotice:
      '{{method}} uses its own seasonal limits for Fajr and Isha instead of this rule. The rule steps in only on nights too short for them.',
    TwilightAngle: {
      name: 'Twilight angle',
      description: 'A share of the night, set by the angles',
    },
    SeventhOfNight: {
      name: 'Seventh of the night',
      description: 'Isha within the first seventh, Fajr within the last',
    },
    MiddleOfNight: {
      name: 'Middle of the night',
      description: 'Isha within the first half, Fajr within the second',
    },
  },
  adjustments: {
    title: 'Match my mosque',
    none: 'Move a time by a few minutes',
    summary_one: '{{count}} time adjusted',
    summary_other: '{{count}} times adjusted',
    explanation:
      'Move each start time by up to {{limit}} minutes to match your mosque’s timetable.',
    footnote:
      'Alerts follow these times. Prayers always stay in order, and Maghrib never moves before sunset.',
    moved: '{{time}}, was {{calculatedTime}}',
    limited: '{{time}}, today’s limit',
    reset: 'Reset all',
    resetNotice: 'Back to the calculated times',
  },
  calendar: 'Calendar',
  hijri: {
    title: 'Hijri date',
    footnote: 'Move the Hijri date by a day or two to match your local moon sighting.',
  },
  timetable: {
    title: 'Month timetable',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    currentMonth: 'This month',
    dayColumn: 'Day',
    hijriColumn: 'Hijri',
    today: 'Today',
    estimated: 'Estimated',
    suhoorLegend_one:
      'Suhoor ends {{count}} minute before the Fajr shown, which you have adjusted.',
    suhoorLegend_other:
      'Suhoor ends {{count}} minutes before the Fajr shown, which you have adjusted.',
    estimatedLegend:
      '* Estimated. With no usable sunrise or sunset, these days follow latitude 48°.',
  },
  appearance: 'Appearance',
  theme: 'Theme',
  themes: {system: 'System', light: 'Light', dark: 'Dark'},
  language: 'Language',
  languages: {system: 'System', en: 'English', ar: 'العربية'},
} as const;
