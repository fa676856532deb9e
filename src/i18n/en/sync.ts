export const sync = {
  sessionReceived: {
    message: 'Session received',
    hint: 'Saved under {{routeName}}.',
  },
  routeRestored: {
    message: 'Route restored',
    hint: 'Your watch sent a session for {{routeName}}, so the route is back in your list.',
  },
  updateRequired: {
    message: 'Update Waylark on this phone',
    hint: 'Your watch has a newer version. It keeps your sessions until you update.',
  },
  storageFullHint:
    'Free up some space on this phone to finish syncing. Your watch keeps its sessions until then.',
} as const;
