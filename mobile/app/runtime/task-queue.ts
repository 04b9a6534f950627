/** Runs async tasks one at a time, in the order of the calls. A task must not wait for a later one. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller gets the failure; the next task must still run.
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  async waitForTasks(): Promise<void> {
    await this.lastTask;
  }
}
