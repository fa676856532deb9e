export const routes = {
  list: {
    title: 'Routes',
    newRoute: 'New route',
    importGpx: 'Import GPX',
    importFile: 'Import a GPX file',
    settings: 'Settings',
    search: 'Search routes',
    allTags: 'All',
    sortOrder: { date: 'Date', name: 'Name' },
    sortAction: {
      date: 'Sorted by date. Sort by name',
      name: 'Sorted by name. Sort by date',
    },
    editedToday: 'Edited today',
    editedYesterday: 'Edited yesterday',
    editedOn: 'Edited {{date}}',
    empty: {
      title: 'No routes yet',
      message:
        'Drop a few checkpoints on the map, then follow them from your wrist.',
    },
    noMatch: {
      title: 'No routes match',
      message: 'Try another name or tag.',
      showAll: 'Show all routes',
    },
  },
  watchStatus: {
    notSent: 'Send to watch',
    waiting: 'Waiting to send',
    sent: 'Sent',
    onWatch: 'On watch',
  },
  detail: {
    distance: 'Distance',
    points: 'Points',
    bestTime: 'Best time',
    edit: 'Edit',
    moreActions: 'More actions',
    duplicate: 'Duplicate',
    duplicateSuffix: ' copy',
    duplicated: 'Route duplicated',
    exportGpx: 'Export route as GPX',
    removeFromWatch: 'Remove from watch',
    removedFromWatch: 'Route will leave your watch',
    deleteRoute: 'Delete route',
    deleted: 'Route deleted',
    confirmDelete: {
      title: 'Delete this route?',
      message_zero: '“{{name}}” will be deleted. This can’t be undone.',
      message_one:
        '“{{name}}” and its {{count}} session will be deleted. This can’t be undone.',
      message_other:
        '“{{name}}” and its {{count}} sessions will be deleted. This can’t be undone.',
    },
    waitingReason: {
      notPaired: 'Pair a watch with this phone and the route will be sent.',
      appNotInstalled:
        'Install Waylark on your watch and the route will be sent.',
      outOfRange: 'The route will be sent when your watch is nearby.',
    },
    sentHint: 'Open Waylark on your watch to receive it.',
    missing: {
      title: 'This route is gone',
      message: 'It was deleted. Go back to see your other routes.',
    },
  },
  sessionList: {
    title: 'Sessions',
    compareHint: 'Select 2 to 4 to compare',
    best: 'Best {{routeTime}}',
    selectSession: 'Compare {{date}}',
    compare: 'Compare {{count}} sessions',
    selectionFull: 'You can compare up to 4 sessions',
    selectionFullHint: 'Clear one to choose another.',
    empty: {
      title: 'No sessions yet',
      message:
        'Follow this route on your watch. Each session you save appears here.',
    },
  },
} as const;
