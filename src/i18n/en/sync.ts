export const sync = {
  sessionReceived: {
    message: 'Session received',
    hint: 'Saved under “{{routeName}}”.',
    view: 'View',
  },
  routeRestored: {
    message: 'Route restored',
    hint: '“{{routeName}}” is back because your watch sent a session for it.',
  },
  updateRequired: {
    message: 'Update Waylark on this phone',
    hint: 'Your watch has a newer version. It keeps your sessions until you update.',
  },
  storageFullHint:
    'Free up space on this phone. Your watch keeps its sessions until then.',
} as const;
