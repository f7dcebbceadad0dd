import { readFileSync } from 'node:fs';
import { SetupError } from '../../config/SetupError.js';
import { createAppleReader } from './createAppleReader.js';
import { createGoogleReader } from './createGoogleReader.js';

/** A reader for each store that is configured, and a warning for each that is not. */
export function createReceiptReaders({ config, logger }) {
  const stores = [
    {
      id: 'apple',
      name: 'the App Store',
      variable: 'APPLE_ROOT_CERTIFICATE_FILE',
      setting: config.appleRootCertificateFile,
      createReader: file => createAppleReader(readFileSync(file)),
    },
    {
      id: 'google',
      name: 'Google Play',
      variable: 'GOOGLE_PLAY_PUBLIC_KEY',
      setting: config.googlePlayPublicKey,
      createReader: createGoogleReader,
    },
  ];

  const readers = {};
  for (const { id, name, variable, setting, createReader } of stores) {
    if (!setting) {
      logger.warn(`${variable} is not set, so paid packages bought on ${name} are refused.`);
      continue;
    }
    try {
      readers[id] = createReader(setting);
    } catch (error) {
      throw new SetupError(`${variable} cannot be used: ${error.message}`, { cause: error });
    }
  }
  return readers;
}
