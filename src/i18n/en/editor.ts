export const editor = {
  close: 'Close editor',
  defaultName: 'Route {{date}}',
  name: 'Route name',
  summary: 'Distance {{distance}}, {{pointCount}}',
  undo: 'Undo last change',
  redo: 'Redo last change',
  loop: 'Loop',
  loopLabel: 'Loop back to start',
  newPointKind: 'Point to add',
  saved: 'Route saved',
  kinds: { checkpoint: 'Checkpoint', waypoint: 'Waypoint', marker: 'Marker' },
  hints: {
    checkpoint: {
      title: 'Tap the map to start your route',
      message: 'Your watch buzzes at each checkpoint.',
    },
    waypoint: {
      title: 'Tap the map to add a waypoint',
      message: 'Waypoints shape the line.',
    },
    marker: {
      title: 'Tap the map to place a marker',
      message: 'Flag water, a view or a hazard.',
    },
    nextPoint: {
      title: 'Tap again for the next point',
      message: 'Hold a point to drag or delete it.',
    },
    inserting: 'Tap the map to insert points after the highlighted one.',
  },
  location: {
    locate: 'Show my location',
    position: 'Your location',
    locating: 'Finding your location',
    denied: 'Location is off',
    openSettings: 'Open settings',
    notPermitted: {
      message: 'Location isn’t allowed',
      hint: 'Allow it to see where you are.',
    },
    failed: {
      message: 'Couldn’t find your location',
      hint: 'Check that location services are on, then try again.',
    },
  },
  violations: {
    tooFewPoints: {
      message: 'A route needs at least two points',
      hint: 'Tap the map to add a point.',
    },
    tooManyPoints: {
      message: 'A route can have at most {{maxPointCount}} points',
      hint: 'Delete a point to make room for another.',
    },
    missingPathPoint: {
      message: 'A route needs a checkpoint or a waypoint',
      hint: 'Markers aren’t part of the line.',
    },
    missingMarkerEmoji: {
      message: 'Every marker needs an emoji',
      hint: 'Tap the marker to choose one.',
    },
    missingName: {
      message: 'A route needs a name',
      hint: 'Type one in the field below the map.',
    },
    nameTooLong: {
      message: 'A name can have at most {{maxNameLength}} characters',
      hint: 'Shorten it in the field below the map.',
    },
  },
  discard: {
    confirm: 'Discard',
    cancel: 'Keep editing',
    newRoute: {
      title: 'Discard this route?',
      message: 'It isn’t saved. Its points, name and tags will be lost.',
    },
    routeChanges: {
      title: 'Discard your changes?',
      message: 'The route will stay as it was last saved.',
    },
    newMarker: {
      title: 'Discard this marker?',
      message: 'Its emoji and label will be lost.',
    },
    pointChanges: {
      title: 'Discard your changes?',
      message: 'This point will stay as it was.',
    },
  },
  search: {
    label: 'Search places',
    close: 'Close search',
    add: 'Add {{name}} to the route',
    kinds: {
      route: 'Start of a saved route',
      marker: 'Marker on {{routeName}}',
      coordinates: 'Coordinates',
    },
    idle: {
      title: 'Find a place',
      message:
        'Type a saved route’s name, a marker’s label, or coordinates such as 37.77,\u00a0-122.46.',
    },
    noMatch: {
      title: 'No places found',
      message:
        'Search finds your saved route names, marker labels and coordinates such as 37.77,\u00a0-122.46.',
    },
    offline: {
      title: 'Search needs a connection',
      message: 'You can keep planning on the map.',
    },
    failed: {
      title: 'Search didn’t work',
      message: 'Try again, or move the map to the place.',
    },
  },
  point: {
    edit: 'Edit point',
    newMarker: 'New marker',
    addMarker: 'Add marker',
    kind: 'Point type',
    label: 'Label (optional)',
    coordinates: 'Coordinates',
    invalidCoordinates:
      'Enter latitude and longitude, such as 37.77,\u00a0-122.46.',
    insertAfter: 'Insert after',
    delete: 'Delete point',
    deleted: '{{title}} deleted',
  },
  list: {
    title: 'Points',
    open: 'Point list',
    reverse: 'Reverse',
    nearDistance: 'near {{distance}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: 'Moved to position {{position}}',
    hint: 'Drag a handle to reorder. Hold to delete.',
    empty: {
      title: 'No points yet',
      message: 'Tap the map to add the first one.',
    },
  },
  tags: {
    title: 'Tags',
    open: 'Tags, {{count}} added',
    field: 'New tag',
    add: 'Add',
    addTag: 'Add tag {{tag}}',
    removeTag: 'Remove tag {{tag}}',
    current: 'On this route · {{count}} of {{maxTagCount}}',
    none: 'Tags let you filter your routes.',
    suggestions: 'Suggestions',
    starterTags: ['run', 'hike', 'bike', 'trail', 'hills'],
    duplicate: 'This route already has that tag.',
    limit:
      'A route can have at most {{maxTagCount}} tags. Remove one to add another.',
  },
  emoji: {
    favorites: 'Marker emoji',
    all: 'All emoji',
    search: 'Search emoji',
    noMatch: {
      title: 'No emoji found',
      message: 'Try a simpler word, such as “tree” or “bridge”.',
    },
    groups: {
      travel_places: 'Places',
      animals_nature: 'Nature',
      food_drink: 'Food',
      activities: 'Activities',
      objects: 'Objects',
      symbols: 'Symbols',
      smileys_emotion: 'Smileys',
      people_body: 'People',
      flags: 'Flags',
    },
  },
} as const;
