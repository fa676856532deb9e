/** Joins short facts into one line: "26 points · 4 sessions". */
export function joinDetails(...details: string[]): string {
  return details.join(' · ');
}
