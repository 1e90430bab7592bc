export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs one after another, whether or not the earlier ones fail. */
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = result.catch(() => undefined);
    return result;
  };
}
