/** A computation that yields after each slice of bounded work, so that the app can keep its screen responsive. */
export type Task<Result> = Generator<void, Result, void>;

export function runTask<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
