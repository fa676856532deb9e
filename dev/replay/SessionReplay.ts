import { findSession } from '../../src/database/phone/sessionRepository';
import { readTrack } from '../../src/database/trackRepository';
import { getFileNameStem } from '../../src/domain/gpx/gpxFileName';
import type { GpxDocument } from '../../src/domain/gpx/types';
import { isMarker } from '../../src/domain/routes/routePath';
import type { Route } from '../../src/domain/routes/types';
import type { Session } from '../../src/domain/sessions/types';
import { exportSession } from '../../src/lib/gpx/exportSession';
import { readGpxFile } from '../../src/lib/gpx/readGpxFile';
import {
  startPhoneRuntime,
  type PhoneRuntime,
} from '../../src/lib/phoneRuntime';
import { saveNewRoutes } from '../../src/lib/routes/saveRoute';
import { createWatchLink } from '../../src/lib/sync/createWatchLink';
import { sendRouteToWatch } from '../../src/lib/sync/watchRoutes';
import { startWatchRuntime } from '../../src/lib/watchRuntime';
import { createTestPhone, type TestPhone } from '../../test/createTestPhone';
import { createTestWatch } from '../../test/createTestWatch';
import {
  createFakeTransportPair,
  type FakeLinkTransport,
} from '../../test/fakes/FakeLinkTransport';
import { buildDefaultDrafts } from '../../test/importGpx';
import { waitForSync } from '../../test/waitForSync';
import {
  recordFixes,
  selectFixSegments,
  type ReplayEvent,
} from './recordFixes';

export interface InputFile {
  fileName: string;
  bytes: Uint8Array;
}

interface RouteReport extends Pick<Route, 'name' | 'loop' | 'totalDistanceM'> {
  /** Includes the markers. */
  pointCount: number;
  markerCount: number;
}

export interface ReplayReport {
  routes: RouteReport[];
  /** The phone's record. Null without a track. */
  session: Session | null;
  events: ReplayEvent[];
  trackPointCount: number;
  transferByteCount: number;
}

/** Runs the phone's and the watch's use cases without UI, on in-memory devices. */
export class SessionReplay {
  /** Imports `routeFile` with the default choices. */
  static async start(routeFile: InputFile): Promise<SessionReplay> {
    const { phoneTransport, watchTransport } = createFakeTransportPair();
    const phone = await createTestPhone();
    const runtime = await startPhoneRuntime({
      ...phone,
      watchLink: createWatchLink(phoneTransport),
    });
    const drafts = await convertGpxFile(phone, routeFile, document =>
      buildDefaultDrafts(document, getFileNameStem(routeFile.fileName)),
    );
    const routes = await saveNewRoutes(runtime, drafts);
    return new SessionReplay(phone, runtime, watchTransport, routes);
  }

  private session: Session | null = null;
  private events: ReplayEvent[] = [];
  private transferByteCount = 0;

  private constructor(
    private readonly phone: TestPhone,
    private readonly runtime: PhoneRuntime,
    private readonly watchTransport: FakeLinkTransport,
    private readonly routes: Route[],
  ) {}

  /** Follows the first route on the watch, and returns the session that the phone received. */
  async recordTrack(trackFile: InputFile): Promise<Session> {
    const segments = await convertGpxFile(
      this.phone,
      trackFile,
      selectFixSegments,
    );
    const watch = await createTestWatch();
    const { recorder } = await startWatchRuntime({
      ...watch,
      watchLink: createWatchLink(this.watchTransport),
    });
    const routeId = this.routes[0].id;
    await sendRouteToWatch(this.runtime, routeId);
    await waitForSync();

    this.events = await recordFixes({ watch, recorder, routeId, segments });
    const previousByteCount = this.watchTransport.sentByteCount;
    const { id: sessionId } = await recorder.saveSession();
    await waitForSync();
    this.transferByteCount =
      this.watchTransport.sentByteCount - previousByteCount;

    this.session = await findSession(this.runtime.database, sessionId);
    if (this.session === null) {
      throw new Error(`the phone did not receive session ${sessionId}`);
    }
    return this.session;
  }

  /** Returns the file that the phone passes to the share sheet. */
  async exportSession(session: Session): Promise<Uint8Array> {
    await exportSession(this.runtime, session);
    const [{ uri }] = this.phone.shareSheet.sharedFiles;
    return this.phone.fileSystem.readAllBytes(uri);
  }

  async buildReport(): Promise<ReplayReport> {
    const { session, events, transferByteCount } = this;
    const track = session
      ? await readTrack(this.runtime.database, session.id)
      : [];
    return {
      routes: this.routes.map(buildRouteReport),
      session,
      events,
      trackPointCount: track.length,
      transferByteCount,
    };
  }
}

/** Prefixes a failure with the name of the file. */
async function convertGpxFile<Result>(
  { fileSystem }: TestPhone,
  { fileName, bytes }: InputFile,
  convertDocument: (document: GpxDocument) => Result,
): Promise<Result> {
  try {
    const uri = fileSystem.addExternalFile(fileName, bytes);
    return convertDocument(await readGpxFile(fileSystem, uri));
  } catch (error) {
    throw new Error(`${fileName}: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

function buildRouteReport({
  name,
  points,
  loop,
  totalDistanceM,
}: Route): RouteReport {
  const markerCount = points.filter(isMarker).length;
  return { name, pointCount: points.length, markerCount, loop, totalDistanceM };
}
