import { createRoute } from '../../../test/factories/routes';
import { createSession, createTrack } from '../../../test/factories/sessions';
import { buildHeartRateSamples } from './heartRateSamples';

interface Reading {
  timeS: number;
  hr: number | null;
  segmentIndex?: number;
}

/** Returns each sample as [x, y]. */
function buildSeries(movingDurationS: number, readings: Reading[]) {
  const session = createSession(createRoute(), { movingDurationS });
  const track = createTrack(session, readings.length, index => {
    const { timeS, ...fields } = readings[index];
    const timeMs = Date.parse(session.startAt) + timeS * 1000;
    return { ...fields, t: new Date(timeMs).toISOString() };
  });
  return buildHeartRateSamples(session, track).map(({ x, y }) => [x, y]);
}

it('leaves a gap where the heart rate is missing', () => {
  const series = buildSeries(2, [
    { timeS: 0, hr: 150 },
    { timeS: 1, hr: null },
    { timeS: 2, hr: 160 },
  ]);

  expect(series).toEqual([
    [0, 150],
    [1, null],
    [2, 160],
  ]);
});

it('plots a reading once although the following fixes repeat it', () => {
  const readings = [150, 150, 150, 150, 150, 154].map((hr, timeS) => ({
    timeS,
    hr,
  }));

  expect(buildSeries(5, readings)).toEqual([
    [0, 150],
    [5, 154],
  ]);
});

it('breaks the line at a pause and gives the pause no time', () => {
  const series = buildSeries(1, [
    { timeS: 0, hr: 150 },
    { timeS: 1, hr: 155 },
    { timeS: 600, hr: 90, segmentIndex: 1 },
  ]);

  expect(series).toEqual([
    [0, 150],
    [1, 155],
    [1, null],
    [1, 90],
  ]);
});

it('leaves a gap over 90 s without fixes', () => {
  const series = buildSeries(90, [
    { timeS: 0, hr: 150 },
    { timeS: 90, hr: 160 },
  ]);

  expect(series).toEqual([
    [0, 150],
    [0, null],
    [90, 160],
  ]);
});

it('starts at the time of a late first fix', () => {
  const series = buildSeries(41, [
    { timeS: 40, hr: 150 },
    { timeS: 41, hr: 151 },
  ]);

  expect(series[0]).toEqual([40, 150]);
});

it('ends within the moving duration after a pause before the first fix', () => {
  const series = buildSeries(6, [
    { timeS: 300, hr: 150 },
    { timeS: 301, hr: 151 },
  ]);

  expect(series.at(-1)).toEqual([6, 151]);
});

it('returns no samples without a track', () => {
  expect(buildSeries(60, [])).toEqual([]);
});
