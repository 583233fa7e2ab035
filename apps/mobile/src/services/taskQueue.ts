type EnqueueTask = (task: () => Promise<unknown>) => Promise<void>;

/** Returns a function that runs each task after every earlier task has settled. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return async (task) => {
    lastTask = lastTask.then(task, task);
    await lastTask;
  };
}
