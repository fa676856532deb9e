import { z } from 'zod';
import { routeSchema } from '../routes/routeSchema';
import type { DraftPoint, Route } from '../routes/types';

/** One array for each field of a point. A point's `order` is its index. */
type PointColumns = Record<keyof DraftPoint, unknown[]>;

/** The form of a route on the link, which repeats no key for each point. */
interface WireRoute extends Omit<Route, 'points'> {
  points: PointColumns;
}

const columnSchema = z.array(z.unknown());

const pointColumnsSchema = z
  .object({
    id: columnSchema,
    kind: columnSchema,
    lat: columnSchema,
    lng: columnSchema,
    emoji: columnSchema,
    label: columnSchema,
    elevationM: columnSchema,
  })
  .refine(haveEqualLengths, 'Every column must have one value for each id');

/** Parses a `WireRoute` into a `Route`. `routeSchema` checks the values of the columns. */
export const wireRouteSchema: z.ZodType<Route> = z
  .looseObject({ points: pointColumnsSchema })
  .transform((route): unknown => ({
    ...route,
    points: decodePoints(route.points),
  }))
  .pipe(routeSchema);

export function encodeRoute(route: Route): WireRoute {
  const { points } = route;
  return {
    ...route,
    points: {
      id: points.map(point => point.id),
      kind: points.map(point => point.kind),
      lat: points.map(point => point.lat),
      lng: points.map(point => point.lng),
      emoji: points.map(point => point.emoji),
      label: points.map(point => point.label),
      elevationM: points.map(point => point.elevationM),
    },
  };
}

function decodePoints(columns: PointColumns): unknown[] {
  return columns.id.map((id, index) => ({
    id,
    order: index,
    kind: columns.kind[index],
    lat: columns.lat[index],
    lng: columns.lng[index],
    emoji: columns.emoji[index],
    label: columns.label[index],
    elevationM: columns.elevationM[index],
  }));
}

function haveEqualLengths({ id, ...columns }: PointColumns): boolean {
  return Object.values(columns).every(column => column.length === id.length);
}
