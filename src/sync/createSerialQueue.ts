export interface SerialQueue {
  /** Runs `task` after every earlier task has settled, and returns its result. */
  run<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    run(task) {
      const result = lastTask.then(task, task);
      lastTask = result;
      return result;
    },
  };
}
