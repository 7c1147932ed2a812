type EnqueueTask = (runTask: () => Promise<void>) => Promise<void>;

/** Returns a function that runs tasks one at a time. A failed task rejects only its own promise. */
export function createTaskQueue(): EnqueueTask {
  let lastTask = Promise.resolve();
  return (runTask) => {
    lastTask = lastTask.then(runTask, runTask);
    return lastTask;
  };
}
