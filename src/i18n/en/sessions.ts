export const sessions = {
  badges: { best: 'Best', partial: 'Partial' },
  trackFailed: 'The GPS track didn’t load.',
  statistics: {
    duration: 'Duration',
    distance: 'Distance',
    pace: 'Pace',
    speed: 'Average speed',
    routeTime: 'Route time',
    start: 'Start',
    end: 'End',
    pointsReached: 'Points reached',
    reachedOfTotal: '{{reachedCount}} of {{totalCount}}',
  },
  detail: {
    timeRange: '{{startTime}} – {{endTime}}',
    best: 'Start to finish in {{routeTime}}, your fastest.',
    behindBest:
      'Start to finish in {{routeTime}}, {{duration}} behind your best.',
    equalToBest: 'Start to finish in {{routeTime}}, level with your best.',
    partial:
      'This session didn’t cover the route from start to finish, so it has no route time.',
    routeChanged: 'Route changed since this session',
    planned: 'Planned',
    recorded: 'Recorded',
    details: 'Details',
    status: 'Status',
    transferred: 'Transferred from your watch',
    saved: 'Saved on this phone',
    noTrack: 'Your watch had no GPS signal, so there is no track to show.',
    missing: {
      title: 'Session not found',
      message: 'It may have been deleted. Go back to choose another.',
    },
  },
  actions: {
    export: 'Export GPX',
    share: 'Share as GPX',
    exporting: 'Exporting…',
    exported: 'GPX exported',
    saveAsRoute: 'Save as route',
    deleted: 'Session deleted',
    confirmDelete: {
      title: 'Delete this session?',
      message:
        'The track, heart rate and times from {{date}} will be gone for good. The route stays.',
      action: 'Delete session',
    },
  },
  chart: {
    loading: 'Loading chart',
    noValue: 'No reading',
  },
  heartRate: {
    title: 'Heart rate',
    chart: 'Heart rate over time',
    average: 'Average',
    maximum: 'Maximum',
    minimum: 'Minimum',
    missing:
      'No heart rate was recorded. Allow heart rate for Waylark on your watch, and wear it snugly.',
  },
  elevation: {
    title: 'Elevation',
    chart: 'Elevation over distance',
    ascent: 'Ascent',
    highest: 'Highest',
    lowest: 'Lowest',
    missing: 'No elevation was recorded along this session.',
    incomplete:
      'Points placed by hand have no elevation, so the real ascent may be higher.',
  },
  splits: {
    title: 'Splits',
    onlyFinish:
      'You get a split at each checkpoint you reach. Edit the route to add some.',
    showMore_one: 'Show {{count}} more split',
    showMore_other: 'Show {{count}} more splits',
  },
  compare: {
    title: 'Compare',
    sessionName: 'Session {{letter}}',
    averageHeartRate: 'Avg heart rate',
    distance: 'Distance ({{unit}})',
    pace: 'Pace ({{unit}})',
    value: '{{letter}}\u00A0{{value}}',
    fastestValue: '{{letter}} {{value}} fastest',
    selectionHint: 'Tap a date to see only its track on the map.',
    noneFinished:
      'None of these sessions finished the route, so Best marks the shortest duration.',
    noSharedPath:
      'The route’s line changed between these sessions, so their splits and time gaps can’t be compared.',
    partlySharedPath:
      'The route’s line changed between these sessions. Splits and time gaps cover only those on the same line: {{letters}}.',
    noTrack: 'No GPS track was recorded for {{letters}}.',
    loadingTracks: 'Loading tracks',
    irregularSplit: '{{duration}}*',
    irregularSplitNote:
      '* Covers a different distance, after a missed checkpoint or a late start.',
    timeGaps: {
      title: 'Time behind the best',
      chart: 'Time behind the best along the route',
      hint: 'Drag to replay the race on the map.',
      withoutPartial: 'Partial sessions are left out.',
      tooFewFinished:
        'This chart needs two sessions that covered the route from start to finish.',
    },
    missing: {
      title: 'Nothing to compare',
      message: 'Go back and select 2 to 4 sessions of one route.',
    },
  },
} as const;
