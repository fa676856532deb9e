import type { EventSubscription } from 'react-native';
import { Emitter, type Listener } from '../../services/Emitter';
import type { HeartRateSample, LocationSample } from '../../services/WatchSensors';
import { createWatchSensors } from './createWatchSensors';

function createNativeEvent<Value>(emitter: Emitter<Value>) {
  return (listener: Listener<Value>) => ({ remove: emitter.subscribe(listener) }) as EventSubscription;
}

function createTestSensors() {
  const heartRates = new Emitter<HeartRateSample>();
  const nativeModule = {
    getElapsedRealtimeMs: jest.fn(),
    setLocationEnabled: jest.fn(),
    setHeartRateEnabled: jest.fn(),
    onLocation: createNativeEvent(new Emitter<LocationSample>()),
    onHeartRate: createNativeEvent(heartRates),
  };
  return { sensors: createWatchSensors(nativeModule), nativeModule, heartRates };
}

it('enables only the sensor that has a listener', () => {
  const { sensors, nativeModule } = createTestSensors();

  sensors.onHeartRate(jest.fn());

  expect(nativeModule.setHeartRateEnabled.mock.calls).toEqual([[true]]);
  expect(nativeModule.setLocationEnabled).not.toHaveBeenCalled();
});

it('keeps a sensor enabled while another listener remains', () => {
  const { sensors, nativeModule } = createTestSensors();
  const unsubscribe = sensors.onLocation(jest.fn());
  sensors.onLocation(jest.fn());

  unsubscribe();

  expect(nativeModule.setLocationEnabled.mock.calls).toEqual([[true]]);
});

it('disables a sensor when its last listener unsubscribes', () => {
  const { sensors, nativeModule } = createTestSensors();
  const unsubscribe = sensors.onLocation(jest.fn());

  unsubscribe();

  expect(nativeModule.setLocationEnabled.mock.calls).toEqual([[true], [false]]);
});

it('delivers samples until the listener unsubscribes', () => {
  const { sensors, heartRates } = createTestSensors();
  const listener = jest.fn();
  const unsubscribe = sensors.onHeartRate(listener);

  heartRates.emit({ bpm: 150, monotonicMs: 1000 });
  unsubscribe();
  heartRates.emit({ bpm: 160, monotonicMs: 2000 });

  expect(listener.mock.calls).toEqual([[{ bpm: 150, monotonicMs: 1000 }]]);
});
