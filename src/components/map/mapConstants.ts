export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Markers are always drawn above lines. */
export const zIndexes = {
  plannedLine: 1,
  routeCasing: 2,
  routeLine: 3,
  trackLine: 4,
  chevron: 5,
  pressableDot: 6,
  waypoint: 7,
  marker: 8,
  checkpoint: 9,
  finish: 10,
  start: 11,
  selectedPin: 12,
  positionDot: 13,
} as const;
