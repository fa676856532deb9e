import { Emitter, type Listener } from '../../src/services/Emitter';
import type {
  HeartRateSample,
  LocationSample,
  WatchSensors,
} from '../../src/services/WatchSensors';

class FakeSensor<Sample> {
  private listenerCount = 0;
  private readonly samples = new Emitter<Sample>();

  readonly emitSample = this.samples.emit;

  get isRunning() {
    return this.listenerCount > 0;
  }

  readonly subscribe = (listener: Listener<Sample>) => {
    const unsubscribe = this.samples.subscribe(listener);
    this.listenerCount += 1;
    return () => {
      unsubscribe();
      this.listenerCount -= 1;
    };
  };
}

export class FakeWatchSensors implements WatchSensors {
  readonly location = new FakeSensor<LocationSample>();
  readonly heartRate = new FakeSensor<HeartRateSample>();

  readonly onLocation = this.location.subscribe;
  readonly onHeartRate = this.heartRate.subscribe;
}
