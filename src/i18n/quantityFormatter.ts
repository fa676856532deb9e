import type { TFunction } from 'i18next';
import {
  formatLength,
  getCountdownUnit,
  getShortUnit,
  type DistanceUnit,
  type LengthUnit,
} from '../domain/units/distance';
import {
  formatPace,
  formatSpeed,
  getPaceUnit,
  type Movement,
} from '../domain/units/pace';

/** A missing quantity has the value "—" and an empty unit. */
export interface Quantity {
  /** "2.66" */
  value: string;
  /** "km" */
  unit: string;
  /** "2.66 km" */
  text: string;
}

export interface QuantityFormatter {
  distanceUnit: DistanceUnit;
  formatDistance: (distanceM: number) => Quantity;
  /** The watch's distance to a nearby point. */
  formatCountdown: (distanceM: number) => Quantity;
  formatElevation: (elevationM: number) => Quantity;
  formatPace: (movement: Movement) => Quantity;
  formatSpeed: (movement: Movement) => Quantity;
  formatHeartRate: (bpm: number | null) => Quantity;
}

export function createQuantityFormatter(
  t: TFunction,
  distanceUnit: DistanceUnit,
): QuantityFormatter {
  const paceUnit = getPaceUnit(distanceUnit);

  function createQuantity(value: string | null, unit: string): Quantity {
    if (value === null) {
      return {
        value: t('common.noValue'),
        unit: '',
        text: t('common.noValue'),
      };
    }
    return { value, unit, text: `${value} ${unit}` };
  }

  function createLength(lengthM: number, unit: LengthUnit): Quantity {
    return createQuantity(
      formatLength(lengthM, unit),
      t(`common.units.${unit}`),
    );
  }

  return {
    distanceUnit,
    formatDistance: distanceM => createLength(distanceM, distanceUnit),
    formatCountdown: distanceM =>
      createLength(distanceM, getCountdownUnit(distanceM, distanceUnit)),
    formatElevation: elevationM =>
      createLength(elevationM, getShortUnit(distanceUnit)),
    formatPace: movement =>
      createQuantity(
        formatPace(movement, distanceUnit),
        t(`common.units.pace.${paceUnit}`),
      ),
    formatSpeed: movement =>
      createQuantity(
        formatSpeed(movement, distanceUnit),
        t(`common.units.speed.${paceUnit}`),
      ),
    formatHeartRate: bpm =>
      createQuantity(
        bpm === null ? null : String(Math.round(bpm)),
        t('common.units.bpm'),
      ),
  };
}
