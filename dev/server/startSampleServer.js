import { cp } from 'node:fs/promises';
import { createScratchDatabase } from '@radblatt/server/test/scratchDatabase.js';
import { createScratchDir } from '@radblatt/server/test/scratchDir.js';
import { serveOnLoopback } from '@radblatt/server/test/testServer.js';
import { fakeReceiptReaders } from './fakeReceiptReaders.js';
import { publishSample } from './publishSample.js';

/** The real server on a copy of the published sample, accepting the fake store's receipts. */
export async function startSampleServer({ environment, logger, report = () => {} } = {}) {
  const sample = await publishSample(report);
  const database = await createScratchDatabase({ template: sample.database });
  const storage = await createScratchDir();
  const removeCopy = () => Promise.all([database.drop(), storage.remove()]);

  try {
    await cp(sample.storageDir, storage.dir, { recursive: true });
    const { url, stop } = await serveOnLoopback({
      databaseUrl: database.url,
      storageDir: storage.dir,
      receiptReaders: fakeReceiptReaders,
      environment,
      logger,
    });
    return { url, close: () => stop().then(removeCopy) };
  } catch (error) {
    await removeCopy();
    throw error;
  }
}
