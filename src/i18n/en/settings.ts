export const settings = {
  title: 'Settings',
  watch: {
    title: 'Watch',
    status: {
      notPaired: 'No watch paired',
      appNotInstalled: 'App not installed',
      outOfRange: 'Out of range',
      connected: 'Connected',
    },
    nextStep: {
      notPaired: 'Pair a watch to follow and record routes.',
      appNotInstalled: 'Install Waylark on your watch.',
      outOfRange: 'Changes are sent when your watch is nearby.',
    },
    routeCount_zero: 'No routes on watch',
    routeCount_one: '{{count}} route on watch',
    routeCount_other: '{{count}} routes on watch',
    waitingCount: '{{count}} waiting',
    syncedJustNow: 'synced just now',
    syncedMinutesAgo: 'synced {{count}} min ago',
    syncedHoursAgo: 'synced {{count}} h ago',
    syncedOn: 'synced {{date}}',
    resync: 'Resync all routes',
    resyncStarted: 'Sending all routes to your watch',
    resyncQueued: 'All routes will be sent when your watch connects',
  },
  unit: { title: 'Distance unit', m: 'Meters', km: 'Kilometers', mi: 'Miles' },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  data: {
    title: 'Your data',
    backup: 'Back up and restore',
    diagnostics: 'Anonymous diagnostics',
    diagnosticsHint: 'Kept in a log on this phone only',
  },
  diagnostics: {
    title: 'Diagnostics log',
    explanation:
      'The log has no locations, names or heart rates. It leaves this phone only if you share it.',
    disabled: 'Diagnostics are off, so nothing new is logged.',
    share: 'Share log',
    clear: 'Clear',
    confirmClear: {
      title: 'Clear the log?',
      message_one: '{{count}} entry will be deleted.',
      message_other: '{{count}} entries will be deleted.',
    },
    empty: {
      title: 'Nothing logged',
      message: 'If something goes wrong, it is noted here for you to share.',
    },
  },
  about: {
    title: 'About Waylark',
    appName: 'Waylark',
    version: 'Version {{version}}',
    tagline: 'Plan on your phone. Follow from your wrist.',
    privacy: 'Privacy',
    principles: {
      local: {
        title: 'Your data stays with you',
        message:
          'Routes, sessions and heart rates are stored only on your phone and watch. There is no account, server, advertising or tracking.',
      },
      map: {
        title: 'The map comes from Google',
        message:
          'Google Maps sees which areas you view and collects its own usage data. Waylark sends it none of your routes or sessions.',
      },
      watch: {
        title: 'Your watch syncs nearby',
        message:
          'Routes and sessions travel over your watch’s own encrypted link. Your watch may also keep heart rate in its health app.',
      },
      backup: {
        title: 'Backups are yours to make',
        message:
          'Nothing goes to a cloud backup, so a lost phone means lost routes. Save a backup file from Settings now and then.',
      },
    },
  },
  licenses: { title: 'Open-source licenses', screenTitle: 'Licenses' },
} as const;
