import { computeFitRegion, WORLD_REGION } from './cameraFit';

const ONE_TILE = { width: 256, height: 256 };

function createEquatorLine(...longitudes: number[]) {
  return longitudes.map(lng => ({ lat: 0, lng }));
}

it('fits an eighth of the equator into one tile at zoom 3', () => {
  expect(computeFitRegion(createEquatorLine(0, 45), ONE_TILE)).toEqual({
    lat: 0,
    lng: 22.5,
    zoom: 3,
  });
});

it('fits a north-south line by its height', () => {
  // The tiles of zoom 2 end at the equator and at 66.51326°.
  const line = [
    { lat: 0, lng: 0 },
    { lat: 66.51326, lng: 0 },
  ];

  expect(computeFitRegion(line, ONE_TILE).zoom).toBeCloseTo(2);
});

it('fits a line across the antimeridian the short way', () => {
  expect(computeFitRegion(createEquatorLine(160, -155), ONE_TILE)).toEqual({
    lat: 0,
    lng: -177.5,
    zoom: 3,
  });
});

it('shows a single point at street level', () => {
  expect(computeFitRegion(createEquatorLine(45), ONE_TILE)).toEqual({
    lat: 0,
    lng: 45,
    zoom: 17,
  });
});

it('shows the world without positions', () => {
  expect(computeFitRegion([], ONE_TILE)).toEqual(WORLD_REGION);
});

it('returns a valid zoom when panels cover the whole map', () => {
  const region = computeFitRegion(createEquatorLine(0, 45), {
    width: -20,
    height: -20,
  });

  expect(region.zoom).toBe(0);
});
