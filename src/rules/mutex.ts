/** Runs async tasks one at a time, in the order of submission. It is not re-entrant. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection through `result`.
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    let awaitedTask;
    while (awaitedTask !== this.lastTask) {
      awaitedTask = this.lastTask;
      await awaitedTask;
    }
  }
}
