import { computeLineLengthM } from '../geometry/distance';
import { isFixAccurate, measureStepM, type LocationFix } from './locationFix';

/** This many outliers that agree with each other mean that the position really changed. */
const JUMP_CONFIRMATION_FIX_COUNT = 3;

export interface TrackState {
  distanceM: number;
  segmentCount: number;
  /** False until the first fix, and again after a pause. */
  isSegmentOpen: boolean;
  lastFix: LocationFix | null;
  /** Consecutive fixes that are too far from `lastFix` but agree with each other. */
  outlierFixes: LocationFix[];
}

export interface TrackStep {
  track: TrackState;
  /** They belong to the last segment of `track`. */
  acceptedFixes: LocationFix[];
}

export const INITIAL_TRACK_STATE: TrackState = {
  distanceM: 0,
  segmentCount: 0,
  isSegmentOpen: false,
  lastFix: null,
  outlierFixes: [],
};

export function appendFix(track: TrackState, fix: LocationFix): TrackStep {
  const { lastFix } = track;
  const previousFix = track.outlierFixes.at(-1) ?? lastFix;
  const isInOrder = previousFix === null || fix.timeMs > previousFix.timeMs;
  if (!isFixAccurate(fix) || !isInOrder) {
    return { track, acceptedFixes: [] };
  }
  if (lastFix === null || !track.isSegmentOpen) {
    return openSegment(track, [fix]);
  }
  const stepM = measureStepM(lastFix, fix);
  if (stepM === null) {
    return appendOutlier(track, fix);
  }
  return {
    track: {
      ...track,
      distanceM: track.distanceM + stepM,
      lastFix: fix,
      outlierFixes: [],
    },
    acceptedFixes: [fix],
  };
}

export function closeSegment(track: TrackState): TrackState {
  return { ...track, isSegmentOpen: false, outlierFixes: [] };
}

function appendOutlier(track: TrackState, fix: LocationFix): TrackStep {
  const lastOutlier = track.outlierFixes.at(-1);
  const outlierFixes =
    lastOutlier && measureStepM(lastOutlier, fix) !== null
      ? [...track.outlierFixes, fix]
      : [fix];
  return outlierFixes.length < JUMP_CONFIRMATION_FIX_COUNT
    ? { track: { ...track, outlierFixes }, acceptedFixes: [] }
    : openSegment(track, outlierFixes);
}

function openSegment(track: TrackState, fixes: LocationFix[]): TrackStep {
  return {
    track: {
      distanceM: track.distanceM + computeLineLengthM(fixes),
      segmentCount: track.segmentCount + 1,
      isSegmentOpen: true,
      lastFix: fixes[fixes.length - 1],
      outlierFixes: [],
    },
    acceptedFixes: fixes,
  };
}
