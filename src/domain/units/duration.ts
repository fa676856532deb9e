/** "4:12" under an hour, "1:04:12" from an hour. Rounds to the nearest second. */
export function formatDuration(durationS: number): string {
  const totalSeconds = Math.round(durationS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
