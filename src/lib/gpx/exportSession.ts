import { buildGpxFileName } from '../../domain/gpx/gpxFileName';
import { writeSessionGpx } from '../../domain/gpx/writeSessionGpx';
import { getStartTime } from '../../domain/sessions/sessionTimes';
import type { Session } from '../../domain/sessions/types';
import type { ShareOutcome } from '../../services/ShareSheet';
import type { PhoneRuntime } from '../phoneRuntime';
import { loadRecordedSession } from '../sessions/loadRecordedSession';
import { shareGpxFile } from './shareGpxFile';

/** Opens the share sheet on the recorded track. The file name has the session's local date. */
export async function exportSession(
  runtime: PhoneRuntime,
  session: Session,
): Promise<ShareOutcome> {
  const recordedSession = await loadRecordedSession(runtime.database, session);
  const fileName = buildGpxFileName(
    recordedSession.route.name,
    getStartTime(session),
  );
  return shareGpxFile(runtime, fileName, writeSessionGpx(recordedSession));
}
