import { startPreview } from '../../dev/preview/startPreview.js';
import { startSampleServer } from '../../dev/server/startSampleServer.js';

/** Playwright's global set-up: the real server on the sample landscape, and the preview. */
export default async function startServers() {
  const server = await startSampleServer();
  const preview = await startPreview({ apiUrl: server.url, isWatching: false }).catch(
    async error => {
      await server.close();
      throw error;
    },
  );
  process.env.PREVIEW_URL = preview.url;

  return async () => {
    await preview.close();
    await server.close();
  };
}
