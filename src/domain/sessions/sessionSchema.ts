import { z } from 'zod';
import { idSchema, timestampSchema } from '../validation/fieldSchemas';
import {
  MAX_PROGRESS_PROFILE_LENGTH,
  SESSION_STATUSES,
  type Session,
} from './types';

const heartRateSchema = z.int().positive().nullable();

export const progressProfileSchema = z
  .array(z.number().nonnegative())
  .max(MAX_PROGRESS_PROFILE_LENGTH);

const checkpointSplitSchema = z.object({
  pointId: idSchema,
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
});

export const sessionSchema: z.ZodType<Session> = z.object({
  id: idSchema,
  routeId: idSchema,
  routeVersion: timestampSchema,
  startAt: timestampSchema,
  endAt: timestampSchema,
  utcOffsetMinutes: z.int().min(-1440).max(1440),
  movingDurationS: z.int().nonnegative(),
  distanceM: z.number().nonnegative(),
  avgHr: heartRateSchema,
  minHr: heartRateSchema,
  maxHr: heartRateSchema,
  pointsReached: z.int().nonnegative(),
  routeDurationS: z.int().nonnegative().nullable(),
  checkpointSplits: z.array(checkpointSplitSchema),
  progressProfile: progressProfileSchema,
  status: z.enum(SESSION_STATUSES),
  source: z.literal('watch'),
});
