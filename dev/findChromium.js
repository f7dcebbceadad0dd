import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMANDS;
  const path = candidates.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is missing. Put it on PATH, or set CHROMIUM_PATH to it.');
  return path;
}
