import type { LatLng as Coordinate } from 'react-native-maps';
import type { LatLng } from '../../domain/geometry/types';

export interface CoordinateEvent {
  nativeEvent: { coordinate: Coordinate };
}

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function toPosition({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}
