import pg from 'pg';
import { expect, it } from 'vitest';
import { completeDatabaseUrl } from './completeDatabaseUrl.js';

it('leaves a full address as it is', () => {
  const address = 'postgresql://editor:p%40ss@db:5433/radblatt?application_name=radblatt';

  expect(completeDatabaseUrl(address)).toBe(address);
});

it('names a user where the address has none', () => {
  expect(new URL(completeDatabaseUrl('postgresql:///radblatt')).username).not.toBe('');
});

it('keeps a socket that is given beside a user with no host', () => {
  const { href } = new URL(completeDatabaseUrl('postgresql://editor@/radblatt?host=/run/db'));

  expect(new pg.Client(href)).toMatchObject({
    user: 'editor',
    host: '/run/db',
    database: 'radblatt',
  });
});
