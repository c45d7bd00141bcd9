export const backup = {
  title: 'Your data',
  footnote:
    'A backup isn’t encrypted, and holds your location and history, so keep it somewhere private. It leaves out your Friends profile.',
  export: {
    title: 'Export a backup',
    summary: 'Your history and settings in one file',
    failure: 'The backup couldn’t be exported. Check your phone’s free space.',
    storageUnreadable: 'No backup was made, because some saved data couldn’t be read.',
  },
  restore: {
    title: 'Restore a backup',
    summary: 'Add your history from a file',
    sheetTitle: 'Your backup',
    exportDate: 'Made on {{date}}',
    confirm: 'Restore',
    retry: 'Try again',
    imported: 'Your backup is restored',
    unchanged: 'This backup has nothing new to add',
    failureTitle: 'The backup isn’t restored yet',
    storageUnreadable:
      'Some data on this phone couldn’t be read, so nothing was added. If this keeps happening, delete all data and then restore.',
    unsaved: 'It couldn’t be saved. Free some space on your phone, then try again.',
    nothingChanged: 'Nothing on this phone has changed.',
  },
  contents: {
    prayerLogs: 'Prayers logged',
    period: '{{firstDate}} to {{lastDate}}',
    pauses: 'Tracking pauses',
    savedItems: 'Saved items',
    challenges: 'Challenges done',
    lessons: 'Lessons finished',
    tasbihSessions: 'Tasbih sessions',
    tasbihPhrases: 'Tasbih phrases',
    zakatCalculations: 'Zakat calculations',
  },
  notices: {
    merge: 'Only what’s missing is added. This phone’s own entries and settings stay as they are.',
    manual: 'Your settings and alerts come back too, with prayer times for {{city}}.',
    gps: 'Your settings and alerts come back too. Allow location next, so that times follow you beyond {{city}}.',
    pauseContinues: 'Tracking is paused in this backup, and stays paused until you resume it.',
    pauseEnds:
      'Tracking was paused in this backup. That pause ends when the backup was made; you can pause again in Tracker.',
  },
  refusals: {
    foreign: {
      title: 'This isn’t an Awwab backup',
      message:
        'Choose the file whose name starts with “awwab-backup”. If you edited it, save it as UTF-8.',
    },
    newer: {
      title: 'This backup is from a newer Awwab',
      message: 'Update the app, then try again.',
    },
    malformed: {
      title: 'This backup is damaged',
      message: 'The file is cut short or was altered. Try another copy.',
    },
    invalidValue: {
      title: 'This backup is damaged',
      message: 'The entry “{{path}}” is missing or not valid. Try another copy.',
    },
    tooLarge: {
      title: 'This file is too large',
      message: 'A backup can be up to {{maxSizeMb}} MB. Check that you chose the right file.',
    },
    unreadable: {
      title: 'This file couldn’t be opened',
      message: 'Download the backup to your phone, then choose it again.',
    },
  },
  deletion: {
    title: 'Delete all data',
    confirm: 'Delete everything',
    confirmLocal: 'Delete from this phone only',
    pending: 'Deleting…',
    done: 'Your data has been deleted',
    confirmation: {
      title: 'Delete all data?',
      message:
        'This erases your prayer history, saved items, progress and settings, and your Friends profile if you have one. It can’t be undone.',
      close: 'Keep my data',
    },
    profileUnconfirmed: {
      title: 'Your Friends profile couldn’t be deleted',
      message:
        'Nothing on this phone is erased yet. Check your connection and try again. If you delete from this phone only, friends will still see your profile, and you won’t be able to remove it.',
      close: 'Keep my data',
    },
    incomplete: {
      title: 'Some data is still here',
      message: 'Your data was deleted, except:',
      close: 'Close',
    },
    steps: {
      audio: 'Audio that is playing',
      keychain: 'The key to your Friends profile',
      storage: 'History and settings, with their alerts and widgets',
      files: 'Temporary files',
      alerts: 'Scheduled alerts',
      widgets: 'Times shown in widgets',
    },
  },
  recovery: {
    title: 'If this keeps happening',
    summary: 'Then start again, or restore a backup',
  },
} as const;
