export const onboarding = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  welcome: {
    tagline: 'Come back to prayer, five times a day',
    features: {
      times: 'Prayer times and adhan, even offline',
      habit: 'Build the habit, one prayer at a time',
      privacy: 'No ads, no sign-in, no tracking',
    },
    begin: 'Begin',
  },
  location: {
    title: 'Where do you pray?',
    message: 'Awwab uses your location to work out prayer times and the Qibla, at home and away.',
    privacy: 'Awwab never sends your location anywhere.',
  },
  calculation: {
    title: 'Your prayer times',
    message: 'Set to what’s usual where you are. If your mosque differs, change it here.',
    preview: 'Today in {{city}}',
  },
  sound: {
    title: 'Choose your adhan',
    message: 'The call you’ll hear at prayer time. You can silence any prayer later.',
  },
  notifications: {
    title: 'Hear the call on time',
    message: 'Allow notifications and Awwab will alert you at each prayer, even when it’s closed.',
    sample: 'Time for {{prayer}}',
    allow: 'Allow notifications',
    skip: 'Not now',
  },
} as const;
