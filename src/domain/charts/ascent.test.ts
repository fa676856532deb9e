import { computeAscentM } from './ascent';

it('sums each climb from its lowest to its highest elevation', () => {
  expect(computeAscentM([100, 90, 150, 120, 200, 180])).toBe(60 + 80);
});

it('counts a climb made of steps smaller than the noise', () => {
  const elevationsM = Array.from({ length: 101 }, (_, index) => index / 2);

  expect(computeAscentM(elevationsM)).toBe(50);
});

it('ignores oscillation of ±3 m', () => {
  expect(computeAscentM([97, 103, 97, 103, 97, 103])).toBe(0);
});

it('does not count a small dip within a climb twice', () => {
  expect(computeAscentM([0, 20, 16, 40])).toBe(40);
});

it('gives no ascent for a descent', () => {
  expect(computeAscentM([300, 200, 100])).toBe(0);
});

it('continues a climb across a missing elevation', () => {
  expect(computeAscentM([100, null, 130])).toBe(30);
});

it('counts a climb below sea level', () => {
  expect(computeAscentM([-420, -380])).toBe(40);
});
