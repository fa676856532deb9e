/** Long enough for Bluetooth to deliver a typical session and return its ack. */
const FIRST_RETRY_DELAY_MS = 15_000;
export const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** The delay after attempt number `attemptCount`, which starts at 1. */
export function computeRetryDelayMs(attemptCount: number): number {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}
