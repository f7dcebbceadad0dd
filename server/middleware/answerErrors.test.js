import { Router } from 'express';
import request from 'supertest';
import { expect, test } from 'vitest';
import { recordLog } from '../test/recordLog.js';
import { serveRouter } from '../test/serveRouter.js';
import { logRequests } from './logRequests.js';

const FAULT = Object.assign(new TypeError('a fault in /srv/radblatt'), { detail: 'q = Füssen' });

async function answerTo(error) {
  const { logger, lines } = recordLog();
  const failing = Router()
    .use(logRequests(logger))
    .get('/', (_req, res) => {
      res.type('png').set('Cache-Control', 'public, max-age=3600');
      throw error;
    });
  return { response: await request(serveRouter(failing)).get('/'), lines };
}

test('an unforeseen fault tells the client nothing of its cause', async () => {
  expect((await answerTo(FAULT)).response).toMatchObject({
    status: 500,
    body: { error: 'Something went wrong on the server.', code: 'INTERNAL' },
  });
});

test('a failure is never cached in place of the answer', async () => {
  expect((await answerTo(FAULT)).response.headers['cache-control']).toBe('no-store');
});

test('the log has the cause, without the values that came with it', async () => {
  const { lines } = await answerTo(FAULT);
  await expect
    .poll(() => lines[0]?.err)
    .toEqual({
      type: 'TypeError',
      message: FAULT.message,
      stack: FAULT.stack,
    });
});

test('a database that is shutting down is worth a retry', async () => {
  const shutdown = Object.assign(new Error('terminating connection'), { code: '57P01' });
  expect((await answerTo(shutdown)).response.status).toBe(503);
});
