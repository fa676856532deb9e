import type { LatLng } from '../../src/domain/geometry/types';
import type { LocationSource } from '../../src/services/LocationSource';

export class FakeLocationSource implements LocationSource {
  /** Null makes the request fail. */
  constructor(public position: LatLng | null) {}

  getCurrentPosition() {
    return this.position
      ? Promise.resolve(this.position)
      : Promise.reject(new Error('The location request timed out'));
  }
}
