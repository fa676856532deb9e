import type { WorkoutService } from '../../src/services/WorkoutService';

export class FakeWorkoutService implements WorkoutService {
  /** Null while no workout runs. */
  activeRouteName: string | null = null;
  hasBatterySaver = false;
  /** While set, starting a workout fails. */
  startError: Error | null = null;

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
