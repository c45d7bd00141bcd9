export const widgets = {
  nextPrayer: 'Next prayer',
  prayed: 'Prayed',
  openTitle: 'Open Awwab',
  openMessage: 'to see your prayer times',
  syncFailure: 'The home-screen widgets couldn’t be updated.',
} as const;
