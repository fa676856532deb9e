import { Emitter } from '../../src/services/Emitter';
import type { WorkoutService } from '../../src/services/WorkoutService';

export class FakeWorkoutService implements WorkoutService {
  /** Null while no workout runs. */
  activeRouteName: string | null = null;
  hasBatterySaver = false;
  /** While set, starting a workout fails. */
  startError: Error | null = null;
  private readonly ticks = new Emitter();

  readonly onTick = this.ticks.subscribe;
  readonly emitTick = this.ticks.emit;

  startWorkout(routeName: string) {
    if (this.startError) {
      return Promise.reject(this.startError);
    }
    this.activeRouteName = routeName;
    return Promise.resolve();
  }

  stopWorkout() {
    this.activeRouteName = null;
    return Promise.resolve();
  }

  isBatterySaverEnabled() {
    return Promise.resolve(this.hasBatterySaver);
  }
}
