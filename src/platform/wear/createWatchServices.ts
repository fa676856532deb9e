import type { WatchServices } from '../../services/AppServices';
import { createCommonServices } from '../createCommonServices';
import { subscribeToNativeEvent } from '../subscribeToNativeEvent';
import { createWatchSensors } from './createWatchSensors';
import { haptics } from './haptics';
import NativeWearDisplay from './specs/NativeWearDisplay';
import NativeWearSensors from './specs/NativeWearSensors';
import NativeWearWorkout from './specs/NativeWearWorkout';
import { watchPermissions } from './watchPermissions';

export function createWatchServices(): WatchServices {
  return {
    ...createCommonServices(() => NativeWearSensors.getElapsedRealtimeMs()),
    sensors: createWatchSensors(NativeWearSensors),
    permissions: watchPermissions,
    workoutService: {
      startWorkout: routeName => NativeWearWorkout.startWorkout(routeName),
      stopWorkout: () => NativeWearWorkout.stopWorkout(),
      onTick: listener => subscribeToNativeEvent(NativeWearWorkout.onTick, listener),
      isBatterySaverEnabled: () => NativeWearWorkout.isBatterySaverEnabled(),
    },
    haptics,
    display: {
      onAmbientChange: listener =>
        subscribeToNativeEvent(NativeWearDisplay.onAmbientChange, listener),
      onRotaryScroll: listener =>
        subscribeToNativeEvent(NativeWearDisplay.onRotaryScroll, listener),
    },
  };
}
