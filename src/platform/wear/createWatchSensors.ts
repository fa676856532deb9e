import type { CodegenTypes, EventSubscription } from 'react-native';
import type { Listener, Unsubscribe } from '../../services/Emitter';
import type { WatchSensors } from '../../services/WatchSensors';
import type { Spec } from './specs/NativeWearSensors';

export function createWatchSensors(nativeSensors: Spec): WatchSensors {
  return {
    onLocation: createSensorSubscriber(nativeSensors.onLocation, isEnabled =>
      nativeSensors.setLocationEnabled(isEnabled),
    ),
    onHeartRate: createSensorSubscriber(nativeSensors.onHeartRate, isEnabled =>
      nativeSensors.setHeartRateEnabled(isEnabled),
    ),
  };
}

/** Keeps a sensor enabled from its first subscription until its last one is removed. */
function createSensorSubscriber<Sample>(
  addListener: CodegenTypes.EventEmitter<Sample>,
  setEnabled: (isEnabled: boolean) => void,
): (listener: Listener<Sample>) => Unsubscribe {
  const subscriptions = new Set<EventSubscription>();
  return listener => {
    const subscription = addListener(listener);
    subscriptions.add(subscription);
    if (subscriptions.size === 1) {
      setEnabled(true);
    }
    return () => {
      subscription.remove();
      subscriptions.delete(subscription);
      if (subscriptions.size === 0) {
        setEnabled(false);
      }
    };
  };
}
