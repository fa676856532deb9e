import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `durationsMs` alternates between vibration and pause, and starts with a vibration. */
  playWaveform(durationsMs: number[]): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWearHaptics');
