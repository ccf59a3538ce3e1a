/**
 * Runs `command(addCleanup)` and exits with the code that it returns. The registered cleanups run
 * in reverse order when the command ends, fails or is interrupted.
 */
export async function runCommand(command) {
  const cleanups = [];
  const interruption = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });

  let exitCode;
  try {
    exitCode = await Promise.race([command((cleanup) => cleanups.push(cleanup)), interruption]);
  } catch (error) {
    console.error(error.message);
    exitCode = 1;
  }
  while (cleanups.length > 0) await cleanups.pop()();
  process.exit(exitCode);
}
