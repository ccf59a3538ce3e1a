/**
 * Runs tasks concurrently, with backpressure: `addTask` resolves only when there is room for the
 * next one. After a task fails, `addTask` and `waitForTasks` reject with its error.
 */
export function createTaskPool(concurrency) {
  const runningTasks = new Set();
  const errors = [];

  function throwFirstError() {
    if (errors.length > 0) throw errors[0];
  }

  async function addTask(runTask) {
    throwFirstError();
    const task = runTask()
      .catch((error) => errors.push(error))
      .finally(() => runningTasks.delete(task));
    runningTasks.add(task);
    if (runningTasks.size >= concurrency) await Promise.race(runningTasks);
  }

  const waitUntilIdle = () => Promise.all(runningTasks);

  async function waitForTasks() {
    await waitUntilIdle();
    throwFirstError();
  }

  return { addTask, waitForTasks, waitUntilIdle };
}
