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
} as const;
