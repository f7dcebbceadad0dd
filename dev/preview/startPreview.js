import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';
import { createViteConfig } from './createViteConfig.js';

function firstBuildOf(watcher) {
  return new Promise((resolve, reject) => {
    watcher.on('event', ({ code, error }) => {
      if (code === 'END') resolve();
      if (code === 'ERROR') reject(error);
    });
  });
}

/**
 * Builds the preview and serves it, with the server at `apiUrl` behind /api. While it is watching,
 * it builds again after each change to the source.
 */
export async function startPreview({ port = 0, apiUrl, isWatching = true }) {
  const outDir = await mkdtemp(join(tmpdir(), 'radblatt-preview-'));
  const config = createViteConfig({ port, apiUrl, outDir, isWatching });
  const watcher = await build(config);
  if (isWatching) await firstBuildOf(watcher);
  const server = await preview(config);

  return {
    url: server.resolvedUrls.local[0],
    async close() {
      if (isWatching) await watcher.close();
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
