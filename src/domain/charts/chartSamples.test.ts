import {
  downsampleSeries,
  findNearestSampleIndex,
  findValueRange,
} from './chartSamples';

function createSamples(count: number, getY: (x: number) => number | null) {
  return Array.from({ length: count }, (_, x) => ({
    x,
    y: getY(x),
    position: { lat: 0, lng: 0 },
  }));
}

describe('downsampleSeries', () => {
  it('leaves a series of 600 samples unchanged', () => {
    const samples = createSamples(600, Math.sin);

    expect(downsampleSeries(samples)).toEqual(samples);
  });

  it.each([601, 799, 36_000])(
    'reduces %i samples with frequent gaps to at most 600',
    count => {
      const samples = createSamples(count, x => [1, null, 2][x % 3]);

      expect(downsampleSeries(samples).length).toBeLessThanOrEqual(600);
    },
  );

  it.each([
    ['peak', 199],
    ['trough', 60],
    ['gap', null],
  ])('keeps a %s of one sample', (_, y) => {
    const samples = createSamples(36_000, x => 150 + Math.sin(x));
    samples[12_345].y = y;

    expect(downsampleSeries(samples)).toContain(samples[12_345]);
  });

  it('keeps both ends', () => {
    const keptSamples = downsampleSeries(createSamples(36_000, () => 150));

    expect([keptSamples.at(0)?.x, keptSamples.at(-1)?.x]).toEqual([0, 35_999]);
  });

  it('keeps the order of the samples', () => {
    const xs = downsampleSeries(createSamples(5000, Math.sin)).map(
      ({ x }) => x,
    );

    expect(xs).toEqual([...xs].sort((first, second) => first - second));
  });
});

describe('findValueRange', () => {
  it('ignores gaps', () => {
    const samples = createSamples(3, x => [120, null, 160][x]);

    expect(findValueRange(samples)).toEqual({ min: 120, max: 160 });
  });

  it('returns null for a series without values', () => {
    expect(findValueRange(createSamples(3, () => null))).toBeNull();
  });
});

describe('findNearestSampleIndex', () => {
  it.each([
    [-5, 0],
    [3.6, 4],
    [50, 9],
  ])('maps x = %d to index %i', (x, expectedIndex) => {
    expect(
      findNearestSampleIndex(
        createSamples(10, () => 1),
        x,
      ),
    ).toBe(expectedIndex);
  });
});
