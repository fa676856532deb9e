import type { GuidancePlan } from '../guidance/types';
import type { SessionState } from './reduceSessionState';
import type { WatchRoute } from './watchRoute';

/** What the screens know of the unsaved session. `route` is the session's own copy. */
export interface SessionSnapshot extends WatchRoute {
  plan: GuidancePlan;
  state: SessionState;
  /** True from a relaunch until the athlete chooses Resume. */
  isRecovered: boolean;
  /** True while the latest write has failed. */
  hasWriteFailed: boolean;
  /** True when the system refused to keep the app running with the screen off. */
  hasWorkoutFailed: boolean;
}
