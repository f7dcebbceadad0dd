import { createLogger } from './config/createLogger.js';
import { readConfig } from './config/readConfig.js';
import { SetupError } from './config/SetupError.js';
import { createReceiptReaders } from './services/receipts/createReceiptReaders.js';
import { startServer } from './startServer.js';
import { stopSignal } from './stopSignal.js';

try {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const receiptReaders = createReceiptReaders({ config, logger });
  const server = await startServer({ config, logger, receiptReaders });
  const stopped = stopSignal();
  logger.info({ port: server.port }, 'Radblatt is listening');

  logger.info({ signal: await stopped }, 'Finishing the requests under way');
  await server.stop();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
