export const gpx = {
  import: {
    title: 'Import GPX',
    noFile: 'No file chosen',
    noFileHint: 'GPX, up to {{maxMegabyteCount}} MB',
    unnamedFile: 'GPX file',
    defaultName: 'Imported route',
    browse: 'Browse',
    change: 'Change',
    chooseFile: 'Choose a file',
    chooseAnotherFile: 'Choose another file',
    readingFile: 'Reading the file',
    readingPercent: 'Reading… {{percent}}%',
    fileStatus: { ready: 'Ready to save', refused: 'Nothing was imported' },
    pickFailed: {
      message: 'Couldn’t open that file',
      hint: 'If it’s in the cloud, download it to this phone first.',
    },
    prompts: {
      none: {
        title: 'Bring your own route',
        message:
          'Choose a GPX file from a race organizer, a friend or another planner.',
      },
      reading: {
        title: 'Reading your route',
        message: 'You’ll see it on the map before you save.',
      },
    },
  },
  refusals: {
    empty: {
      title: 'This file is empty',
      message: 'Download or export it again, then choose the new copy.',
    },
    truncated: {
      title: 'This file is incomplete',
      message:
        'It ends partway through, as after an interrupted download. Download or export it again.',
    },
    notGpx: {
      title: 'This isn’t a GPX file',
      message:
        'Waylark can’t read formats such as TCX or KML. Export the route again and choose GPX.',
    },
    notUtf8: {
      title: 'This file isn’t UTF-8 text',
      message:
        'It has another encoding, such as UTF-16 or ISO-8859-1 (Latin-1), or another format, such as FIT or ZIP. Export it again as GPX in UTF-8.',
    },
    malformed: {
      title: 'This file is damaged',
      message:
        'Part of it isn’t valid GPX. Export it again from the app that made it.',
    },
    entityDeclaration: {
      title: 'This file has XML entities',
      message:
        'Waylark doesn’t open files that declare their own entities. Export it again as plain GPX.',
    },
    invalidPosition: {
      title: 'A position isn’t valid',
      message:
        'A point in this file has coordinates that aren’t a latitude and longitude. Export it again from the app that made it.',
    },
    tooFewPoints: {
      title: 'Not enough points',
      message:
        'A route needs at least two points, and this file has fewer. Choose a file with a track or a route in it.',
    },
    tooManyMarkers: {
      title: 'Too many places',
      message:
        'This file marks more than {{maxMarkerCount}} places. Export the route without them.',
    },
    tooLarge: {
      title: 'This file is too large',
      message:
        'Waylark reads files of up to {{maxMegabyteCount}} MB. Export one route or activity at a time.',
    },
    unreadable: {
      title: 'This file didn’t open',
      message:
        'It may have been moved, or this phone’s storage may be full. Choose it again.',
    },
  },
  session: {
    title: 'Save as route',
    noTrack: {
      title: 'No track to save',
      message:
        'This session recorded fewer than two positions. Go back to choose another.',
    },
  },
  preview: {
    name: 'Route name',
    missingName: 'A route needs a name.',
    routeLength_one: 'Route',
    routeLength_other: '{{count}} routes',
    sourceLength: { file: 'In the file', session: 'Recorded' },
    points: 'Points',
    lines: '{{count}} separate lines. Choose one to save.',
    unnamedLine: 'Line {{lineNumber}}',
    markers_one: '{{count}} marker',
    markers_other: '{{count}} markers',
    moreMarkers: 'and {{count}} more',
    notes: {
      exact: {
        title: 'Made with Waylark',
        subtitle: 'Every point is just as it was exported.',
      },
      checkpoints: {
        title: 'Places became checkpoints',
        subtitle: 'The file has no line, so they’re joined in its order.',
      },
      loop: { title: 'Loop', subtitle: 'It ends where it starts.' },
      split: {
        title: 'Split into {{routeCount}} numbered routes',
        subtitle:
          'A route holds up to {{maxPointCount}} points. Each one starts where the last one ends.',
      },
      simplified: {
        title: 'Simplified from {{sourcePointCount}} points',
        subtitle: 'It stays within {{tolerance}} of the original line.',
      },
    },
    save_one: 'Save route',
    save_other: 'Save {{count}} routes',
    saved_one: 'Route saved',
    saved_other: '{{count}} routes saved',
  },
} as const;
