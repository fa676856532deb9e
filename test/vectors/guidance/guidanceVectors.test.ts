import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runGuidanceVector, type GuidanceVector } from './runGuidanceVector';

/** `closeTo` accepts a difference below 10^-digits / 2, which is 1.5 here. */
const TOLERANCE_DIGITS = -Math.log10(3);
const UNIT_SUFFIX = /(M|S|Deg|Profile)$/;

/** Replaces each number that has a unit with a matcher. Counts stay exact. */
function applyTolerance(expected: unknown, key = ''): unknown {
  if (typeof expected === 'number' && UNIT_SUFFIX.test(key)) {
    return expect.closeTo(expected, TOLERANCE_DIGITS);
  }
  if (Array.isArray(expected)) {
    return expected.map(item => applyTolerance(item, key));
  }
  if (typeof expected === 'object' && expected !== null) {
    return Object.fromEntries(
      Object.entries(expected).map(([name, value]) => [
        name,
        applyTolerance(value, name),
      ]),
    );
  }
  return expected;
}

function readCases(fileName: string) {
  const text = readFileSync(path.join(__dirname, fileName), 'utf8');
  return (JSON.parse(text) as GuidanceVector[]).flatMap(
    vector =>
      vector.origins?.map(origin => ({
        title: `${vector.name} at ${origin.lat}, ${origin.lng}`,
        vector,
        origin,
      })) ?? [{ title: vector.name, vector, origin: { lat: 0, lng: 0 } }],
  );
}

const fileNames = readdirSync(__dirname).filter(name => name.endsWith('.json'));

describe.each(fileNames)('%s', fileName => {
  it.each(readCases(fileName))('$title', ({ vector, origin }) => {
    const expectedValues = vector.steps.map(step =>
      applyTolerance(step.expected ?? {}),
    );

    const values = runGuidanceVector(vector, origin);

    expect(values).toMatchObject(expectedValues);
  });
});
