import { formatDuration } from './duration';

/** "+0:27" for a positive `gapS`, "−0:05" for a negative one, and "0:00" within half a second. */
export function formatTimeGap(gapS: number): string {
  const magnitudeS = Math.round(Math.abs(gapS));
  const sign = gapS > 0 ? '+' : '−';
  return `${magnitudeS === 0 ? '' : sign}${formatDuration(magnitudeS)}`;
}
