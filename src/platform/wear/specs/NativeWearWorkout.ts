import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** The native side of `WorkoutService`, which documents each member. */
export interface Spec extends TurboModule {
  startWorkout(routeName: string): Promise<void>;
  stopWorkout(): Promise<void>;
  isBatterySaverEnabled(): Promise<boolean>;
  readonly onTick: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWearWorkout');
