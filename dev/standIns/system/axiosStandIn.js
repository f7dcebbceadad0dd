import axios, { AxiosError } from 'axios';

const unreachable = request => new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);

const isFor = (endpoint, request) =>
  endpoint.method === request.method &&
  new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`).test(request.url);

async function respond(handler, request, call) {
  try {
    return { status: 200, headers: {}, config: request, data: await handler(call) };
  } catch (thrown) {
    if (!thrown.status) throw thrown;
    const response = { status: thrown.status, data: { error: 'Refused', code: thrown.code } };
    throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, request, null, response);
  }
}

/**
 * The real axios behind the airplane mode switch. With a `serverUrl` it talks to that server.
 * Without one, a test answers each endpoint itself: it returns the reply, or throws
 * `{status, code}` to refuse, or `{code: 'ECONNABORTED'}` to time out.
 */
export function createAxiosStandIn({ serverUrl, isOnline }) {
  const answers = [];
  const requests = [];

  async function adapter(request) {
    if (!isOnline()) throw unreachable(request);
    if (serverUrl) return axios.getAdapter(axios.defaults.adapter, request)(request);

    const call = {
      path: request.url,
      query: request.params,
      body: request.data && JSON.parse(request.data),
      headers: request.headers,
    };
    requests.push(call);
    const answer = answers.findLast(({ endpoint }) => isFor(endpoint, request));
    if (!answer) throw unreachable(request);
    return respond(answer.handler, request, call);
  }

  return {
    library: axios.create({ adapter }),
    controls: { requests, answer: (endpoint, handler) => answers.push({ endpoint, handler }) },
  };
}
