/** Creates a function that runs `task`, or joins the run already in progress for the same `key`. */
export function createSingleFlight<Result>(): (
  key: string,
  task: () => Promise<Result>,
) => Promise<Result> {
  const pendingResults = new Map<string, Promise<Result>>();
  return (key, task) => {
    let result = pendingResults.get(key);
    if (!result) {
      result = task().finally(() => pendingResults.delete(key));
      pendingResults.set(key, result);
    }
    return result;
  };
}
