export const meccaLive = {
  title: 'Mecca Live',
  subtitle: 'From Masjid al-Haram',
  listen: 'Listen',
  play: 'Play',
  stop: 'Stop',
  states: {
    idle: {
      badge: 'Ready',
      title: 'The Sacred Mosque',
      message: 'Quran and prayers, day and night.',
    },
    buffering: {badge: 'Buffering', title: 'Connecting…', message: 'This can take a few seconds.'},
    playing: {
      badge: 'Live',
      title: 'Playing now',
      message: 'It plays on with your phone locked.',
    },
    error: {
      badge: 'Not connected',
      title: 'Stream unavailable, try again',
      message: 'The broadcast or your connection may be down.',
    },
    offline: {badge: 'Offline', title: 'You’re offline', message: 'Reconnect to listen.'},
  },
  dataNote: 'Wi-Fi is best for long listening, since a live stream uses a lot of data.',
} as const;
