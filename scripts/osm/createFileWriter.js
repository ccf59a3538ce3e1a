import { open, rename, rm } from 'node:fs/promises';

const BUFFERED_LINE_COUNT = 200;

/** Returns a writer of one place per line. `outputPath` changes only when the import completes. */
export async function createFileWriter(outputPath) {
  const partialPath = `${outputPath}.partial`;
  const file = await open(partialPath, 'w');
  const lines = [];
  const flushLines = () => file.appendFile(lines.splice(0).join(''));

  return {
    async addPlace({ entity }) {
      lines.push(`${JSON.stringify(entity)}\n`);
      if (lines.length === BUFFERED_LINE_COUNT) await flushLines();
    },
    // Localities serve only search, which needs Firestore.
    addLocality() {},
    async commitImport() {
      await flushLines();
      await file.close();
      await rename(partialPath, outputPath);
      return { removedCount: 0 };
    },
    async closeWriter() {
      await file.close();
      await rm(partialPath, { force: true });
    },
  };
}
