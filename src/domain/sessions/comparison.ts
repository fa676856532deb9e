import type { ChartSample } from '../charts/chartSamples';
import { getPathKey } from '../routes/routeVersions';
import { compareSplits, type SplitRow } from './splits';
import { buildTimeGapSamples } from './timeGaps';
import type { SessionWithRoute } from './types';

export const MIN_COMPARED_SESSION_COUNT = 2;
export const MAX_COMPARED_SESSION_COUNT = 4;

export interface ComparedSession extends SessionWithRoute {
  /** The index in `Comparison.sessions`, which determines the session's letter and color. */
  index: number;
}

interface TimeGapSeries extends ComparedSession {
  samples: ChartSample[];
}

export interface Comparison {
  /** Newest first. */
  sessions: ComparedSession[];
  best: ComparedSession;
  /** The largest group that followed the same path. Empty when no two did. */
  samePathSessions: ComparedSession[];
  /** The splits of `samePathSessions`. */
  splitRows: SplitRow[];
  /** The finished ones of `samePathSessions`, against their fastest. Empty under two. */
  timeGaps: TimeGapSeries[];
}

/** Returns null unless `selection` has 2 to 4 sessions of one route. */
export function buildComparison(
  selection: readonly SessionWithRoute[],
): Comparison | null {
  if (!canCompare(selection)) {
    return null;
  }
  const sessions = [...selection]
    .sort(
      (first, second) =>
        Date.parse(second.session.startAt) - Date.parse(first.session.startAt),
    )
    .map((entry, index) => ({ ...entry, index }));
  const samePathSessions = findSamePathSessions(sessions);
  return {
    sessions,
    best: findFastestSession(sessions),
    samePathSessions,
    splitRows: compareSplits(samePathSessions),
    timeGaps: buildTimeGaps(samePathSessions),
  };
}

function canCompare(selection: readonly SessionWithRoute[]): boolean {
  return (
    selection.length >= MIN_COMPARED_SESSION_COUNT &&
    selection.length <= MAX_COMPARED_SESSION_COUNT &&
    selection.every(({ route }) => route.id === selection[0].route.id)
  );
}

/**
 * The lowest `routeDurationS` or, when no session finished, the lowest `movingDurationS`.
 * `sessions` is newest first, so the earlier session wins a tie.
 */
function findFastestSession(sessions: ComparedSession[]): ComparedSession {
  const hasFinish = sessions.some(
    ({ session }) => session.routeDurationS !== null,
  );
  const durationsS = sessions.map(({ session }) =>
    hasFinish ? (session.routeDurationS ?? Infinity) : session.movingDurationS,
  );
  return sessions[durationsS.lastIndexOf(Math.min(...durationsS))];
}

function findSamePathSessions(sessions: ComparedSession[]): ComparedSession[] {
  const pathKeys = sessions.map(({ route }) => getPathKey(route));
  const largestGroup = pathKeys
    .map(pathKey => sessions.filter(({ index }) => pathKeys[index] === pathKey))
    .reduce((largest, group) =>
      group.length > largest.length ? group : largest,
    );
  return largestGroup.length < MIN_COMPARED_SESSION_COUNT ? [] : largestGroup;
}

function buildTimeGaps(sessions: ComparedSession[]): TimeGapSeries[] {
  const finishedSessions = sessions.filter(
    ({ session, route }) =>
      session.progressProfile.length > 1 && route.totalDistanceM > 0,
  );
  if (finishedSessions.length < MIN_COMPARED_SESSION_COUNT) {
    return [];
  }
  const bestProfile =
    findFastestSession(finishedSessions).session.progressProfile;
  return finishedSessions.map(entry => ({
    ...entry,
    samples: buildTimeGapSamples(
      entry.route,
      entry.session.progressProfile,
      bestProfile,
    ),
  }));
}
