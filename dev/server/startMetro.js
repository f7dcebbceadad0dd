import { spawn } from 'node:child_process';
import path from 'node:path';

const APP_DIR = path.resolve(import.meta.dirname, '../../app');
const CONFIG_FILE = path.resolve(import.meta.dirname, '../phone/metro.config.cjs');

/** Starts React Native's bundler. The preview and the server work without it. */
export function startMetro() {
  const port = process.env.RCT_METRO_PORT || '8081';
  const options = ['--config', CONFIG_FILE, '--port', port, '--no-interactive'];
  const metro = spawn('react-native', ['start', ...options], {
    cwd: APP_DIR,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  metro.on('error', error => console.error(`Metro did not start: ${error.message}`));
  metro.on('exit', status => {
    if (status === null || metro.killed) return;
    console.error(`Metro has stopped. If port ${port} is taken, set RCT_METRO_PORT.`);
  });
  return { url: `http://localhost:${port}`, close: () => metro.kill() };
}
