/**
 * Returns a function that starts runTask, one run at a time. Any number of
 * calls during a run cause one more run. runTask must not reject.
 */
export function createSerialTask(runTask) {
  let isRunning = false;
  let isRequested = false;

  return async function requestRun() {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (isRequested) {
        isRequested = false;
        await runTask();
      }
    } finally {
      isRunning = false;
    }
  };
}
