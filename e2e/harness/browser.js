import { findChromium } from '../../dev/findChromium.js';

export const PHONE_CONTEXT = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };

export const chromiumLaunchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
  ],
});
