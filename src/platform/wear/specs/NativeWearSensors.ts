import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativeLocationSample = {
  lat: number;
  lng: number;
  elevationM: number | null;
  accuracyM: number;
  monotonicMs: number;
};

export type NativeHeartRateSample = {
  bpm: number | null;
  monotonicMs: number;
};

/** An enabled sensor whose permission is missing starts once the permission is granted. */
export interface Spec extends TurboModule {
  /** `SystemClock.elapsedRealtime`, the scale of each sample's `monotonicMs`. */
  getElapsedRealtimeMs(): number;
  setLocationEnabled(isEnabled: boolean): void;
  setHeartRateEnabled(isEnabled: boolean): void;
  readonly onLocation: CodegenTypes.EventEmitter<NativeLocationSample>;
  readonly onHeartRate: CodegenTypes.EventEmitter<NativeHeartRateSample>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWearSensors');
