let idCount = 0;

/** Returns a valid UUID that is unique within the process and the same on each run. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}
