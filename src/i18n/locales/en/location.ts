export const location = {
  title: 'Location',
  useDevice: 'Use my location',
  locating: 'Finding you…',
  chooseCity: 'Choose a city',
  openSettings: 'Open settings',
  save: 'Save location',
  useLocalMethod: 'Use local method',
  updated: 'Prayer times updated for {{city}}',
  entryMode: 'How to set the location',
  entryModes: {city: 'City', coordinates: 'Coordinates'},
  failures: {
    denied: {
      title: 'Location wasn’t shared',
      message: 'That’s fine. Search for your city instead.',
    },
    blocked: {
      title: 'Location is off for Awwab',
      message: 'Search for your city, or allow it in your phone’s settings.',
    },
    unavailable: {
      title: 'Your location isn’t available',
      message: 'Check that your phone’s location is on, or search for your city.',
    },
    timeout: {
      title: 'Finding you took too long',
      message: 'Try again near a window, or search for your city.',
    },
  },
  search: {
    label: 'City or town',
    placeholder: 'In English or Arabic',
    suggestions: 'In your time zone',
    blank: {
      title: 'Find your city',
      message: 'Over 23,000 cities, even offline.',
    },
    noMatch: {
      title: 'No city by that name',
      message: 'Try another spelling, or search for a larger town nearby.',
      action: 'Enter coordinates',
    },
  },
  latitude: {
    label: 'Latitude',
    hint: 'Such as 21.42. South is negative.',
    errors: {
      required: 'Enter a latitude.',
      notANumber: 'Enter one number in degrees, such as 21.42.',
      outOfRange: 'Latitude runs from -90 to 90.',
      wrongHemisphere: 'Latitude is N or S, not E or W.',
      conflictingSign: 'A minus sign means south. Remove it or the N.',
    },
  },
  longitude: {
    label: 'Longitude',
    hint: 'Such as 39.83. West is negative.',
    errors: {
      required: 'Enter a longitude.',
      notANumber: 'Enter one number in degrees, such as 39.83.',
      outOfRange: 'Longitude runs from -180 to 180.',
      wrongHemisphere: 'Longitude is E or W, not N or S.',
      conflictingSign: 'A minus sign means west. Remove it or the E.',
    },
  },
  timeZone: {
    label: 'Time zone',
    placeholder: 'Choose',
    hint: 'Prayer times are shown on this clock.',
    search: 'Search by city or country',
    more: 'Search to find any other time zone.',
    noMatch: 'No time zone matches. Try your country or its capital.',
    errors: {
      required: 'Choose a time zone.',
      longitudeMismatch: 'This time zone is far from that longitude. Check both: west is negative.',
    },
  },
  name: {
    label: 'Name (optional)',
    hint: 'Left empty, it takes the nearest city’s name.',
    tooLong: 'Use {{limit}} characters or fewer.',
  },
  discard: {
    title: 'Leave without saving?',
    message: 'These coordinates aren’t saved.',
    confirm: 'Discard',
    keepEditing: 'Keep editing',
  },
  otherClock: {
    title: 'Shown in {{city}} time',
    message: 'It’s {{locationTime}} there and {{deviceTime}} on your phone.',
    update: 'Update',
  },
} as const;
