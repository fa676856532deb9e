/** A long computation, which yields wherever its caller may pause it to let the UI run. */
export type Steps<Result> = Generator<void, Result, void>;
