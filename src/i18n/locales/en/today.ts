export const today = {
  openSettings: 'Settings',
  openTimetable: 'Month timetable',
  nightOf: 'Night of {{date}}',
  prayerIn: '{{prayer}} in',
  fastEventIn: {suhoorEnd: 'Suhoor ends in', iftar: 'Iftar in'},
  fastTimes: 'Suhoor ends {{suhoorEnd}} · Iftar {{iftar}}',
  tomorrowFastTimes: 'Tomorrow: Suhoor ends {{suhoorEnd}} · Iftar {{iftar}}',
  underOneMinute: 'less than a minute',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  tags: {
    now: 'Now',
    lastNight: 'Last night',
    tonight: 'Tonight',
    suhoorEnd: 'Suhoor ends',
    iftar: 'Iftar',
  },
  estimated:
    'Today’s times are estimated. With no usable sunrise or sunset here, they follow latitude 48°.',
} as const;
