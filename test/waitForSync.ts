/** The fake links and sql.js use only promises, so every exchange in progress ends before the next task. */
export function waitForSync() {
  return new Promise<void>(resolve => setTimeout(resolve, 0));
}
