import Geolocation, { type GeoOptions } from 'react-native-geolocation-service';
import type { LocationSource } from '../../services/LocationSource';

const REQUEST_OPTIONS: GeoOptions = {
  enableHighAccuracy: true,
  // Both default to infinity.
  timeout: 15_000,
  maximumAge: 60_000,
  // Use the enabled providers instead of asking to turn on Google's location accuracy.
  showLocationDialog: false,
  forceRequestLocation: true,
};

export const locationSource: LocationSource = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code, message }) =>
          reject(
            new Error(`Location request failed with code ${code}: ${message}`),
          ),
        REQUEST_OPTIONS,
      );
    }),
};
