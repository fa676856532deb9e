/** Fixed phrases of SQLite and of the operating systems' file errors. */
const KNOWN_CAUSES =
  /database or disk is full|disk I\/O error|database is locked|database disk image is malformed|readonly database|unable to open database|constraint failed|no such (?:table|column)|out of memory|ENOSPC|ENOENT|EACCES/i;

/**
 * Describes `error` without its message, which can quote a route name, a file name or a
 * position. Only the error's type and a phrase from `KNOWN_CAUSES` are kept.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return 'Unknown error';
  }
  const knownCause = KNOWN_CAUSES.exec(error.message);
  return knownCause ? `${error.name}: ${knownCause[0]}` : error.name;
}
