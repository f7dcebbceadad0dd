import os from 'node:os';
import { Tinypool } from 'tinypool';

const IDLE_MS = 10 * 60_000;

/** Processes that draw the open map. They start when needed, and leave a core to the API. */
export function startOpenMapWorkers({ databaseUrl, logger }) {
  const workers = new Tinypool({
    filename: new URL('drawOpenBlock.js', import.meta.url).href,
    name: 'drawOpenBlock',
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: Math.max(1, os.availableParallelism() - 1),
    idleTimeout: IDLE_MS,
  });
  workers.on('error', err => logger.warn({ err }, 'Lost a process that draws the open map'));

  return {
    drawBlock: block => workers.run({ databaseUrl, block }),
    stop: () => workers.destroy(),
  };
}
