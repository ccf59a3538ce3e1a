// Most of an import's CPU time goes to opening_hours. It depends on the process's time zone, which
// threads share, so the workers are processes.
import { fork } from 'node:child_process';
import { on } from 'node:events';
import { open } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

const WORKER_PATH = fileURLToPath(new URL('./conversionWorker.js', import.meta.url));
const MAX_WORKER_COUNT = 8;
// Below this share of the file, a worker's start costs more than it saves.
const MIN_BYTE_COUNT_PER_WORKER = 2_000_000;
const CHUNK_LINE_COUNT = 1000;
// The workers' shares of a chunk differ in cost, so several chunks wait. This also bounds the memory.
const QUEUED_CHUNK_COUNT = 8;
const OPENING_HOURS_TAG = /"opening_hours":"[^"]*/;

function startWorker() {
  const child = fork(WORKER_PATH, { execArgv: [], env: { ...process.env, TZ: 'UTC' } });
  const messages = on(child, 'message', { close: ['exit'] });

  async function receiveResult() {
    const { value, done } = await messages.next();
    if (done)
      throw new Error(`conversion worker exited with ${child.exitCode ?? child.signalCode}`);
    return value[0];
  }

  return { child, receiveResult };
}

async function* readChunks(file) {
  let lines = [];
  let endByteOffset = 0;
  for await (const line of file.readLines()) {
    lines.push(line);
    endByteOffset += Buffer.byteLength(line) + 1;
    if (lines.length < CHUNK_LINE_COUNT) continue;
    yield { lines, endByteOffset };
    lines = [];
  }
  if (lines.length > 0) yield { lines, endByteOffset };
}

/**
 * Returns one array of lines per worker. Values that share a compiled schedule have the same
 * length, so partitioning by length keeps two workers from compiling the same one.
 */
function partitionLines(lines, workerCount) {
  const partitions = Array.from({ length: workerCount }, () => []);
  lines.forEach((line, lineIndex) => {
    const partitionKey = line.match(OPENING_HOURS_TAG)?.[0].length ?? lineIndex;
    partitions[partitionKey % workerCount].push(line);
  });
  return partitions;
}

/**
 * Yields `{ placeRecords, localityRecords, completedFraction }` for each chunk of the file from
 * `exportFeatures`. `options` are those of `convertToPlace`.
 */
export async function* convertInParallel(featuresPath, options) {
  const file = await open(featuresPath);
  const { size } = await file.stat();
  const usefulWorkerCount = Math.ceil(size / MIN_BYTE_COUNT_PER_WORKER);
  const workerCount = Math.min(usefulWorkerCount, availableParallelism(), MAX_WORKER_COUNT);
  const workers = Array.from({ length: workerCount }, startWorker);
  const pendingEndByteOffsets = [];

  async function receiveOldestChunk() {
    const results = await Promise.all(workers.map((worker) => worker.receiveResult()));
    return {
      placeRecords: results.flatMap(({ placeRecords }) => placeRecords),
      localityRecords: results.flatMap(({ localityRecords }) => localityRecords),
      completedFraction: pendingEndByteOffsets.shift() / size,
    };
  }

  try {
    for await (const { lines, endByteOffset } of readChunks(file)) {
      partitionLines(lines, workerCount).forEach((partition, workerIndex) => {
        // A failed send means that the worker has exited, which `receiveResult` reports.
        workers[workerIndex].child.send({ lines: partition, options }, () => {});
      });
      pendingEndByteOffsets.push(endByteOffset);
      if (pendingEndByteOffsets.length === QUEUED_CHUNK_COUNT) yield await receiveOldestChunk();
    }
    while (pendingEndByteOffsets.length > 0) yield await receiveOldestChunk();
  } finally {
    for (const { child } of workers) child.kill();
    await file.close();
  }
}
