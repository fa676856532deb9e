/** A long computation, which yields wherever its caller may pause it to let the UI run. */
export type Steps<Result> = Generator<void, Result, void>;

export function runAllSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
