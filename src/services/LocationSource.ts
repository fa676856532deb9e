import type { LatLng } from '../domain/geometry/types';

/** The phone's position, used only to center the map. */
export interface LocationSource {
  /** Rejects when permission is missing, location services are off or the request times out. */
  getCurrentPosition(): Promise<LatLng>;
}
