export const map = {
  label: 'Map',
  expand: 'Expand map',
  collapse: 'Collapse map',
  layers: 'Map layers',
  layerNames: {
    standard: 'Standard',
    terrain: 'Terrain',
    satellite: 'Satellite',
  },
} as const;
