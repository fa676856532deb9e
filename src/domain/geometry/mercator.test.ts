import { projectToMap, unprojectFromMap, unwrapLine } from './mercator';

const SAN_FRANCISCO = { lat: 37.766, lng: -122.448 };

it('projects a position into its published map tile', () => {
  const { x, y } = projectToMap(SAN_FRANCISCO, 15);

  expect([Math.floor(x / 256), Math.floor(y / 256)]).toEqual([5238, 12666]);
});

it('projects the north pole to the top edge', () => {
  expect(projectToMap({ lat: 90, lng: 0 }, 0).y).toBeCloseTo(0);
});

it('unprojects a projected position unchanged', () => {
  const position = unprojectFromMap(projectToMap(SAN_FRANCISCO, 15), 15);

  expect(position.lat).toBeCloseTo(SAN_FRANCISCO.lat, 9);
  expect(position.lng).toBeCloseTo(SAN_FRANCISCO.lng, 9);
});

it('continues a line across the antimeridian on the side of the reference', () => {
  const line = [
    { lat: 0, lng: 179 },
    { lat: 0, lng: -179 },
  ];

  expect(unwrapLine(line, -170).map(({ lng }) => lng)).toEqual([-181, -179]);
});
