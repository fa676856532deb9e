export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Markers are always drawn above lines. */
export const zIndexes = {
  plannedLine: 1,
  routeCasing: 2,
  routeLine: 3,
  trackLine: 4,
  chevron: 5,
  waypoint: 6,
  marker: 7,
  checkpoint: 8,
  finish: 9,
  start: 10,
  selectedPin: 11,
  positionDot: 12,
} as const;
