import { planPath } from '../guidance/guidancePlan';
import type { PointRole } from '../routes/pointRoles';
import type { CheckpointSplit, SessionWithRoute } from './types';

/** Split distances come from two devices, whose floating-point results can differ. */
const DISTANCE_TOLERANCE_M = 1;

/** The point of the path at which a split ends. */
interface SplitEnd {
  pathIndex: number;
  pathDistanceM: number;
  label: string | null;
  role: PointRole;
}

export interface LocatedSplit extends CheckpointSplit {
  end: SplitEnd;
}

export interface ComparedSplit {
  durationS: number;
  /** False when the split does not start at the previous row's point. */
  isComparable: boolean;
  isFastest: boolean;
}

export interface SplitRow {
  end: SplitEnd;
  /** One for each session; null when it did not reach `end`. */
  splits: (ComparedSplit | null)[];
}

export function locateSplits({
  session,
  route,
}: SessionWithRoute): LocatedSplit[] {
  const path = planPath(route);
  // A loop's first point is also its last, where it is the finish. The later entry wins.
  const endsByPointId = new Map<string, SplitEnd>(
    path.map(({ point, role, pathDistanceM }, pathIndex) => [
      point.id,
      point === path[0].point
        ? { pathIndex, pathDistanceM, label: null, role: { type: 'finish' } }
        : { pathIndex, pathDistanceM, label: point.label, role },
    ]),
  );
  return session.checkpointSplits.flatMap(split => {
    const end = endsByPointId.get(split.pointId);
    return end === undefined ? [] : [{ ...split, end }];
  });
}

/** One row for each point at which any of `sessions` has a split. They must share a path. */
export function compareSplits(
  sessions: readonly SessionWithRoute[],
): SplitRow[] {
  const splitLists = sessions.map(locateSplits);
  const splitMaps = splitLists.map(indexSplits);
  const ends = [...indexSplits(splitLists.flat()).values()]
    .map(split => split.end)
    .sort((first, second) => first.pathIndex - second.pathIndex);

  return ends.map((end, index) => {
    const startDistanceM = index === 0 ? 0 : ends[index - 1].pathDistanceM;
    return {
      end,
      splits: rankSplits(
        splitMaps.map(splitMap => splitMap.get(end.pathIndex) ?? null),
        end.pathDistanceM - startDistanceM,
      ),
    };
  });
}

function indexSplits(splits: LocatedSplit[]): Map<number, LocatedSplit> {
  return new Map(splits.map(split => [split.end.pathIndex, split]));
}

function rankSplits(
  splits: (CheckpointSplit | null)[],
  rowDistanceM: number,
): (ComparedSplit | null)[] {
  const isComparable = (split: CheckpointSplit): boolean =>
    Math.abs(split.distanceM - rowDistanceM) < DISTANCE_TOLERANCE_M;
  const durationsS = splits.flatMap(split =>
    split !== null && isComparable(split) ? [split.durationS] : [],
  );
  const fastestDurationS =
    durationsS.length > 1 ? Math.min(...durationsS) : null;

  return splits.map(
    split =>
      split && {
        durationS: split.durationS,
        isComparable: isComparable(split),
        isFastest: isComparable(split) && split.durationS === fastestDurationS,
      },
  );
}
