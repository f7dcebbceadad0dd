import path from 'node:path';
import { z } from 'zod';
import { completeDatabaseUrl } from '../database/completeDatabaseUrl.js';
import { SetupError } from './SetupError.js';

const PROJECT_DIR = path.resolve(import.meta.dirname, '../..');

const directory = name =>
  z
    .string()
    .transform(dir => path.resolve(dir))
    .default(path.join(PROJECT_DIR, name));

const wholeNumber = z.coerce.number('must be a whole number').int();

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is not set. It looks like postgresql://user:password@host/radblatt')
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgresql://'),
  HOST: z.string().optional(),
  PORT: wholeNumber.min(0).max(65_535, 'must be at most 65535').default(3000),
  CONTENT_DIR: directory('content'),
  STORAGE_DIR: directory('storage'),
  TILE_CACHE_MB: wholeNumber.positive('must be at least 1').default(2000),
  // A mobile network puts many riders behind one address.
  RATE_LIMIT_PER_MINUTE: wholeNumber.positive('must be at least 1').default(600),
  TRUSTED_PROXIES: z
    .string()
    .default('loopback, linklocal, uniquelocal')
    .transform(list => list.split(',').map(proxy => proxy.trim()))
    .pipe(
      z.array(
        z.union(
          [
            z.enum(['loopback', 'linklocal', 'uniquelocal']),
            z.ipv4(),
            z.ipv6(),
            z.cidrv4(),
            z.cidrv6(),
          ],
          'must list addresses, subnets, loopback, linklocal or uniquelocal',
        ),
      ),
    ),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
  APPLE_ROOT_CERTIFICATE_FILE: z.string().optional(),
  GOOGLE_PLAY_PUBLIC_KEY: z.string().optional(),
});

/** The checked settings in an environment. An empty variable counts as one that is not set. */
export function readConfig(environment) {
  const filled = Object.fromEntries(Object.entries(environment).filter(([, text]) => text !== ''));
  const { data, error } = environmentSchema.safeParse(filled);
  if (error) {
    throw new SetupError(error.issues.map(issue => `${issue.path[0]} ${issue.message}`).join('\n'));
  }

  return {
    databaseUrl: completeDatabaseUrl(data.DATABASE_URL),
    host: data.HOST,
    port: data.PORT,
    contentDir: data.CONTENT_DIR,
    storageDir: data.STORAGE_DIR,
    tileCacheBytes: data.TILE_CACHE_MB * 1_000_000,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
    appleRootCertificateFile: data.APPLE_ROOT_CERTIFICATE_FILE,
    googlePlayPublicKey: data.GOOGLE_PLAY_PUBLIC_KEY,
  };
}
