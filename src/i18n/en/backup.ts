export const backup = {
  title: 'Back up and restore',
  routeCount_zero: 'No routes',
  routeCount_one: '{{count}} route',
  routeCount_other: '{{count}} routes',
  export: {
    title: 'Back up',
    message:
      'Your data lives only on this phone. A backup puts every route, session and setting in one file. It shows where you have been, so keep it somewhere private.',
    start: 'Save a backup',
    progress: 'Writing the backup',
    done: 'Backup shared',
  },
  restore: {
    title: 'Restore',
    subtitle: 'Nothing on this phone is deleted',
    message:
      'Adds the missing routes and sessions, and applies the backup’s settings. When a route is in both, the newer version stays.',
    choose: 'Choose a backup',
    checking: 'Checking the file',
    summary: 'Backup from {{date}}',
    start: 'Restore',
    progress: 'Restoring',
    done: 'Restored: {{counts}}. Open a route to send it to your watch.',
    unchanged: 'This phone already has every route and session in that backup.',
    confirmStop: {
      title: 'Stop restoring?',
      message: 'If you leave before it finishes, nothing is restored.',
      confirm: 'Stop and leave',
      cancel: 'Keep restoring',
    },
    refusals: {
      notBackup:
        'That file is not a Waylark backup. Choose a file named waylark-backup.',
      newerVersion:
        'That backup is from a newer version of Waylark. Update the app, then try again.',
      damaged:
        'That backup is damaged or incomplete, so nothing was restored. Try another copy.',
      unreadable:
        'That file could not be opened. Save it to this phone, then try again.',
    },
  },
} as const;
