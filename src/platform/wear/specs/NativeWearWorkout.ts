import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The native side of `WorkoutService`, which documents each member. */
export interface Spec extends TurboModule {
  startWorkout(routeName: string): Promise<void>;
  stopWorkout(): Promise<void>;
  isBatterySaverEnabled(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWearWorkout');
