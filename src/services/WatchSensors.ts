import type { LatLng } from '../domain/geometry/types';
import type { Listener, Unsubscribe } from './Emitter';

export interface LocationSample extends LatLng {
  elevationM: number | null;
  accuracyM: number;
  /** Measurement time, on the scale of `Clock.getMonotonicMs`. */
  monotonicMs: number;
}

export interface HeartRateSample {
  /** Null or 0 when the sensor has no reading. */
  bpm: number | null;
  /** Measurement time, on the scale of `Clock.getMonotonicMs`. Delivery can be later. */
  monotonicMs: number;
}

/** A sensor runs while it has at least one listener. */
export interface WatchSensors {
  onLocation(listener: Listener<LocationSample>): Unsubscribe;
  onHeartRate(listener: Listener<HeartRateSample>): Unsubscribe;
}
