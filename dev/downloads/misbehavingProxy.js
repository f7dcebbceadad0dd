import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { buffer } from 'node:stream/consumers';

const SIGN_IN_PAGE = {
  headers: { 'Content-Type': 'text/html' },
  body: '<!doctype html><title>Campsite Wi-Fi</title><h1>Accept our terms</h1>',
};

function send(response, { status, headers, body }) {
  response.writeHead(status, headers).end(body);
}

function sendShare(response, { status, headers, body }, share, onSent) {
  response.writeHead(status, headers).write(body.subarray(0, body.length * share), onSent);
}

// Each gets the phone's open response, and a function that asks the real server.
const BEHAVIOURS = {
  honest: async (response, ask) => send(response, await ask()),
  cut: async (response, ask) => sendShare(response, await ask(), 0.7, () => response.destroy()),
  stall: async (response, ask) => sendShare(response, await ask(), 0.5),
  ignoreRange: async (response, ask) => send(response, await ask({ without: 'range' })),

  async corrupt(response, ask) {
    const reply = await ask();
    reply.body[100] ^= 1;
    send(response, reply);
  },

  signInPage: response => send(response, { ...SIGN_IN_PAGE, status: 200 }),
  signInPageAs404: response => send(response, { ...SIGN_IN_PAGE, status: 404 }),
};

/** Bad Wi-Fi between the app and a server on loopback. It behaves until it is told otherwise. */
export async function startMisbehavingProxy(serverUrl) {
  const { port: serverPort } = new URL(serverUrl);
  const partRequests = [];
  let plan = null;

  async function askServer({ url, headers }, { without } = {}) {
    const forwarded = { ...headers };
    delete forwarded[without];
    const request = get({ host: '127.0.0.1', port: serverPort, path: url, headers: forwarded });
    const [reply] = await once(request, 'response');
    return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
  }

  const proxy = createServer(async (request, response) => {
    if (request.headers.range) partRequests.push(`${request.url} ${request.headers.range}`);
    const due = plan?.when(request) ? plan : null;
    if (due) plan = null;
    await due?.before?.();
    await BEHAVIOURS[due?.behaviour ?? 'honest'](response, changes => askServer(request, changes));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    partRequests,
    /** At the first request that `when` accepts: awaits `before`, then answers with `behaviour`. */
    misbehaveOnce: ({ when, before, behaviour }) => (plan = { when, before, behaviour }),

    close() {
      proxy.closeAllConnections();
      return once(proxy.close(), 'close');
    },
  };
}
