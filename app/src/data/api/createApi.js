import { endpointPath } from '@radblatt/shared/api/endpoint.js';
import { RequestFailure } from './RequestFailure.js';

const REASONS_BY_AXIOS_CODE = {
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
  ERR_CANCELED: 'cancelled',
};

function toFailure(cause) {
  if (!cause.response) {
    return new RequestFailure(REASONS_BY_AXIOS_CODE[cause.code] ?? 'unreachable', { cause });
  }
  const { status, data } = cause.response;
  const isOurRefusal = typeof data?.code === 'string';
  return isOurRefusal
    ? new RequestFailure('refused', { status, code: data.code, cause })
    : new RequestFailure('badReply', { status, cause });
}

/** Calls the endpoints that the shared package declares, and checks each reply against them. */
export function createApi({ http, config }) {
  return {
    urlOf: path => config.serverUrl + path,

    async call(endpoint, { params, query, body, headers, signal } = {}) {
      const response = await http
        .request({
          method: endpoint.method,
          url: endpointPath(endpoint, params),
          params: query,
          data: body,
          headers,
          signal,
          timeout: endpoint.timeoutMs,
        })
        .catch(error => {
          throw toFailure(error);
        });
      const reply = endpoint.response.safeParse(response.data);
      if (!reply.success) throw new RequestFailure('badReply', { cause: reply.error });
      return reply.data;
    },
  };
}
