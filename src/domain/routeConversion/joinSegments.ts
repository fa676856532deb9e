import { computeDistanceM, computeLineLengthM } from '../geometry/distance';
import { MIN_ROUTE_POINT_COUNT } from '../routes/types';
import type { LineSegment, SourceLine } from './types';

const MAX_JOINED_GAP_M = 200;

/**
 * Joins each of the non-empty `segments` to the previous one across a gap of at most 200 m.
 * Returns the lines that have at least two points, longest first.
 */
export function joinSegments(segments: readonly LineSegment[]): SourceLine[] {
  const groups: LineSegment[][] = [];
  segments.forEach((segment, index) => {
    if (
      index > 0 &&
      computeGapM(segments[index - 1], segment) <= MAX_JOINED_GAP_M
    ) {
      groups[groups.length - 1].push(segment);
    } else {
      groups.push([segment]);
    }
  });
  return groups
    .map(buildLine)
    .filter(line => line.points.length >= MIN_ROUTE_POINT_COUNT)
    .sort((first, second) => second.lengthM - first.lengthM);
}

function computeGapM(from: LineSegment, to: LineSegment): number {
  return computeDistanceM(from.points[from.points.length - 1], to.points[0]);
}

function buildLine(segments: LineSegment[]): SourceLine {
  const points = segments.flatMap(segment => segment.points);
  const { name } = segments[0];
  const isNameShared = segments.every(segment => segment.name === name);
  return {
    name: isNameShared ? name : null,
    points,
    lengthM: computeLineLengthM(points),
  };
}
