export const DISTANCE_UNITS = ['m', 'km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type LengthUnit = DistanceUnit | 'ft';

export const METERS_PER_UNIT: Record<LengthUnit, number> = {
  m: 1,
  km: 1000,
  mi: 1609.344,
  ft: 0.3048,
};

const DECIMAL_COUNTS: Record<LengthUnit, number> = {
  m: 0,
  km: 2,
  mi: 2,
  ft: 0,
};

/** The number without its unit symbol. */
export function formatLength(lengthM: number, unit: LengthUnit): string {
  const length = lengthM / METERS_PER_UNIT[unit];
  const decimalCount = DECIMAL_COUNTS[unit];
  // toFixed(0) prints an elevation of -0.2 as "-0".
  return decimalCount === 0
    ? String(Math.round(length))
    : length.toFixed(decimalCount);
}

/** The unit of elevations and of nearby distances. */
export function getShortUnit(unit: DistanceUnit): 'm' | 'ft' {
  return unit === 'mi' ? 'ft' : 'm';
}

/** The watch counts down in meters under 1 km, or in feet under 0.1 mi. */
export function getCountdownUnit(
  distanceM: number,
  unit: DistanceUnit,
): LengthUnit {
  const thresholdM =
    unit === 'mi' ? METERS_PER_UNIT.mi / 10 : METERS_PER_UNIT.km;
  return distanceM < thresholdM ? getShortUnit(unit) : unit;
}
