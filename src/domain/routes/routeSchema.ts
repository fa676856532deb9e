import { z } from 'zod';
import { countCodePoints } from '../text/unicodeText';
import { idSchema, timestampSchema } from '../validation/fieldSchemas';
import {
  MAX_POINT_LABEL_LENGTH,
  MAX_TAG_COUNT,
  ROUTE_POINT_KINDS,
  type Route,
} from './types';
import { findRouteViolation } from './validateRoute';

const routePointSchema = z.object({
  id: idSchema,
  order: z.int().nonnegative(),
  kind: z.enum(ROUTE_POINT_KINDS),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  emoji: z.string().nullable(),
  label: z
    .string()
    .refine(label => countCodePoints(label) <= MAX_POINT_LABEL_LENGTH)
    .nullable(),
  elevationM: z.number().nullable(),
});

export const routeSchema: z.ZodType<Route> = z
  .object({
    id: idSchema,
    name: z.string(),
    tags: z.array(z.string()).max(MAX_TAG_COUNT),
    points: z.array(routePointSchema),
    loop: z.boolean(),
    totalDistanceM: z.number().nonnegative(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    syncedToWatchAt: timestampSchema.nullable(),
  })
  .refine(route => findRouteViolation(route) === null);
