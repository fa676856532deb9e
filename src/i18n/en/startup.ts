export const startup = {
  openFailed: {
    title: 'Waylark can’t open your routes',
    message:
      'Nothing was deleted. Free up some space or restart your phone, then try again.',
  },
  newerData: {
    title: 'Update Waylark',
    message:
      'Your routes were saved by a newer version. They are untouched and will open once you update.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'Your saved routes and sessions are safe.',
  },
} as const;
