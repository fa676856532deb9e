import type { Listener, Unsubscribe } from './Emitter';

/** Keeps the watch app and its sensors running while the screen is off. */
export interface WorkoutService {
  /** Must be called while the app is visible. `routeName` appears in the ongoing notification. */
  startWorkout(routeName: string): Promise<void>;
  stopWorkout(): Promise<void>;
  /** Fires every second of a workout. Unlike a JavaScript timer, it continues with the screen off. */
  onTick(listener: Listener): Unsubscribe;
  /** Battery Saver can stop GPS while the screen is off. */
  isBatterySaverEnabled(): Promise<boolean>;
}
