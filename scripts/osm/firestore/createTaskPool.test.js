import { setImmediate } from 'node:timers/promises';
import { createTaskPool } from './createTaskPool.js';

test('no more tasks run at once than the concurrency allows', async () => {
  const pool = createTaskPool(3);
  const runningCounts = [];
  let runningCount = 0;

  for (let index = 0; index < 10; index += 1) {
    await pool.addTask(async () => {
      runningCount += 1;
      runningCounts.push(runningCount);
      await setImmediate();
      runningCount -= 1;
    });
  }
  await pool.waitForTasks();

  expect(Math.max(...runningCounts)).toBe(3);
});

test('a failed task rejects the wait and any later task', async () => {
  const pool = createTaskPool(3);

  await pool.addTask(() => Promise.reject(new Error('write failed')));

  await expect(pool.waitForTasks()).rejects.toThrow('write failed');
  await expect(pool.addTask(() => Promise.resolve())).rejects.toThrow('write failed');
});
