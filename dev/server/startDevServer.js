import { createLogger } from '@radblatt/server/config/createLogger.js';
import { withConnection } from '@radblatt/server/database/withConnection.js';
import { createReporter } from '@radblatt/server/publishing/createReporter.js';
import { openEditorsConfig } from '@radblatt/server/publishing/openEditorsConfig.js';
import { createCatalogueRepository } from '@radblatt/server/repositories/catalogueRepository.js';
import { startServer } from '@radblatt/server/startServer.js';
import { fakeReceiptReaders } from './fakeReceiptReaders.js';
import { startSampleServer } from './startSampleServer.js';

/**
 * Serves what the editors' command has published or, while that is nothing, the sample landscape.
 * It accepts the fake store's receipts, so it stays on loopback unless HOST says otherwise.
 */
export async function startDevServer() {
  const config = await openEditorsConfig();
  const logger = createLogger(process.env.LOG_LEVEL || 'warn');
  const regions = await withConnection(config.databaseUrl, client =>
    createCatalogueRepository(client).listRegions(),
  );

  if (regions.length === 0) {
    const environment = { ...process.env, PORT: String(config.port) };
    const server = await startSampleServer({ environment, logger, report: createReporter() });
    return { ...server, content: 'the sample landscape' };
  }

  const { port, stop } = await startServer({
    config: { ...config, host: config.host ?? '127.0.0.1' },
    logger,
    receiptReaders: fakeReceiptReaders,
  });
  return { url: `http://127.0.0.1:${port}`, close: stop, content: 'your published regions' };
}
