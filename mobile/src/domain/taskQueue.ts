export type TaskQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs its tasks one at a time, in order. A failed task blocks none. */
export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
