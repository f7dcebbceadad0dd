/** `npm run dev`: the server, Metro for phones, and the browser preview. */

import { SetupError } from '@radblatt/server/config/SetupError.js';
import { ContentError } from '@radblatt/server/publishing/ContentError.js';
import { stopSignal } from '@radblatt/server/stopSignal.js';
import { startPreview } from './preview/startPreview.js';
import { startDevServer } from './server/startDevServer.js';
import { startMetro } from './server/startMetro.js';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 5173);

const running = [];

async function keep(starting) {
  running.unshift(await starting);
  return running[0];
}

try {
  const server = await keep(startDevServer());
  const metro = await keep(startMetro());
  const preview = await keep(startPreview({ port: PREVIEW_PORT, apiUrl: server.url }));
  // Vite's own listener would end the process before Metro and the server are stopped.
  process.removeAllListeners('SIGTERM');
  const stopped = stopSignal();

  console.log(`
Radblatt is running with ${server.content}. Ctrl+C stops it.

  Preview  ${preview.url}
  Server   ${server.url}
  Metro    ${metro.url}
`);
  await stopped;
} catch (error) {
  if (!(error instanceof SetupError || error instanceof ContentError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  for (const part of running) await part.close();
}
