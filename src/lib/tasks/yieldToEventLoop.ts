/** Lets pending touches and renders run. Awaiting a resolved promise does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
