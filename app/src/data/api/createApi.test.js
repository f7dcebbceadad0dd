import { z } from 'zod';
import { installApp } from '../../../test/launchApp.js';

const greetingEndpoint = {
  method: 'get',
  path: '/greetings/:name',
  response: z.object({ text: z.string() }),
};

async function callAnsweredBy(handler, { isOnline = true } = {}) {
  const { services, controls } = await installApp();
  controls.network.setOnline(isOnline);
  controls.server.answer(greetingEndpoint, handler);
  return services.api.call(greetingEndpoint, { params: { name: 'a/b' } });
}

const failWith = failure => () => Promise.reject(failure);

test('a parameter stays inside its part of the path', async () => {
  expect(await callAnsweredBy(({ path }) => ({ text: path }))).toEqual({
    text: '/greetings/a%2Fb',
  });
});

test('without a connection the server is unreachable', async () => {
  const call = callAnsweredBy(() => ({ text: 'hello' }), { isOnline: false });
  await expect(call).rejects.toMatchObject({ reason: 'unreachable' });
});

test('a refusal carries the server’s code', async () => {
  const call = callAnsweredBy(failWith({ status: 404, code: 'NOT_FOUND' }));
  await expect(call).rejects.toMatchObject({ reason: 'refused', code: 'NOT_FOUND' });
});

test('a captive portal’s page is a bad reply', async () => {
  const call = callAnsweredBy(() => '<html>Log in to the hotel Wi-Fi</html>');
  await expect(call).rejects.toMatchObject({ reason: 'badReply' });
});

test('a timeout is told from other failures', async () => {
  const call = callAnsweredBy(failWith({ code: 'ECONNABORTED' }));
  await expect(call).rejects.toMatchObject({ reason: 'timeout' });
});
