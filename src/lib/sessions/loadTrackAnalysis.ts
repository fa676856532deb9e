import type { ChartSample } from '../../domain/charts/chartSamples';
import {
  buildElevationProfile,
  type ElevationProfile,
} from '../../domain/charts/elevationProfile';
import type { LatLng } from '../../domain/geometry/types';
import { buildHeartRateSamples } from '../../domain/sessions/heartRateSamples';
import { smoothElevations } from '../../domain/sessions/smoothElevations';
import { buildTrackLines } from '../../domain/sessions/trackLines';
import { splitTrackSegments } from '../../domain/sessions/trackSegments';
import type { Session } from '../../domain/sessions/types';
import type { SqlExecutor } from '../../services/SqlConnection';
import { runStepsInSlices } from '../tasks/runStepsInSlices';
import { yieldToEventLoop } from '../tasks/yieldToEventLoop';
import { loadTrack } from './loadTrack';

/** What the map and the charts show of a track. Its size does not grow with the track. */
export interface TrackAnalysis {
  lines: LatLng[][];
  heartRateSamples: ChartSample[];
  elevationProfile: ElevationProfile | null;
}

export async function loadTrackAnalysis(
  executor: SqlExecutor,
  session: Session,
): Promise<TrackAnalysis> {
  const track = await loadTrack(executor, session.id);
  await yieldToEventLoop();
  const segments = splitTrackSegments(track);
  const lines = await runStepsInSlices(buildTrackLines(segments));
  await yieldToEventLoop();
  const heartRateSamples = buildHeartRateSamples(session, track);
  await yieldToEventLoop();
  const smoothedSegments = segments.map(smoothElevations);
  await yieldToEventLoop();
  const elevationProfile = buildElevationProfile(smoothedSegments);
  return { lines, heartRateSamples, elevationProfile };
}
