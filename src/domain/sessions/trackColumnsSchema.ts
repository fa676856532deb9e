import { z } from 'zod';
import type { TrackColumns } from './trackColumns';

const MAX_EPOCH_MS = Date.UTC(9999, 0);

// Parsing each element with zod takes half a second for a 10-hour track without a JIT.
const columnSchema = z.custom<number[]>(
  column => Array.isArray(column) && column.every(Number.isSafeInteger),
);
const nullableColumnSchema = z.custom<(number | null)[]>(
  column =>
    Array.isArray(column) &&
    column.every(delta => delta === null || Number.isSafeInteger(delta)),
);

export const trackColumnsSchema: z.ZodType<TrackColumns> = z
  .object({
    timeDriftMs: columnSchema.refine(deltas =>
      areSumsWithin(deltas, MAX_EPOCH_MS),
    ),
    latE7: columnSchema.refine(deltas => areSumsWithin(deltas, 90e7)),
    lngE7: columnSchema.refine(deltas => areSumsWithin(deltas, 180e7)),
    elevationDm: nullableColumnSchema,
    accuracyM: columnSchema,
    hr: nullableColumnSchema,
    segmentRuns: z.array(
      z.object({
        segmentIndex: z.int().nonnegative(),
        pointCount: z.int().positive(),
      }),
    ),
  })
  .refine(
    haveEqualLengths,
    'Every column must have one value for each point of segmentRuns',
  );

/** Checks the magnitude of each value that `deltas` decodes to. */
function areSumsWithin(deltas: number[], maxMagnitude: number): boolean {
  let sum = 0;
  return deltas.every(delta => {
    sum += delta;
    return Math.abs(sum) <= maxMagnitude;
  });
}

function haveEqualLengths({ segmentRuns, ...columns }: TrackColumns): boolean {
  const pointCount = segmentRuns.reduce((sum, run) => sum + run.pointCount, 0);
  return Object.values(columns).every(column => column.length === pointCount);
}
