export type SerialQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Tasks run one at a time. A failure goes to its own caller and stops no other. */
export function serialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
