/** Keeps the watch app and its sensors running while the screen is off. */
export interface WorkoutService {
  /** Must be called while the app is visible. `routeName` appears in the ongoing notification. */
  startWorkout(routeName: string): Promise<void>;
  stopWorkout(): Promise<void>;
  /** Battery Saver can stop GPS while the screen is off. */
  isBatterySaverEnabled(): Promise<boolean>;
}
