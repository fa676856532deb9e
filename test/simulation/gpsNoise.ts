import { applyPlanarOffset } from '../../src/domain/geometry/positions';
import type { LatLng } from '../../src/domain/geometry/types';

/** A receiver's error changes slowly, so each fix keeps this share of the previous error. */
const ERROR_CORRELATION = 0.9;

const LEHMER_MODULUS = 2_147_483_647;
const LEHMER_MULTIPLIER = 48_271;

/** Returns a generator of standard normal values (Box-Muller on a Lehmer sequence). */
function createNormalGenerator(seed: number): () => number {
  let state = (Math.abs(seed) % (LEHMER_MODULUS - 1)) + 1;
  function generateUniform(): number {
    state = (state * LEHMER_MULTIPLIER) % LEHMER_MODULUS;
    return state / LEHMER_MODULUS;
  }
  // The first value of a small seed is close to 0, which would be an outlier.
  generateUniform();
  return () =>
    Math.sqrt(-2 * Math.log(generateUniform())) *
    Math.cos(2 * Math.PI * generateUniform());
}

/**
 * Returns a function that adds GPS error to consecutive positions. `noiseM` is the standard
 * deviation on each axis. The same integer `seed` gives the same errors.
 */
export function createGpsNoise(
  noiseM: number,
  seed: number,
): (position: LatLng) => LatLng {
  const generateNormal = createNormalGenerator(seed);
  const innovationM = noiseM * Math.sqrt(1 - ERROR_CORRELATION ** 2);
  let eastM = 0;
  let northM = 0;
  return position => {
    eastM = eastM * ERROR_CORRELATION + generateNormal() * innovationM;
    northM = northM * ERROR_CORRELATION + generateNormal() * innovationM;
    return applyPlanarOffset(position, { eastM, northM });
  };
}
