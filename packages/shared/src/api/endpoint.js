/**
 * An endpoint is a plain object, `{method, path, params, query, body, response, timeoutMs}`, with
 * zod schemas for the parts that it has. The server checks requests against it, and the app builds
 * its calls from it.
 */

/** The endpoint's path with each `:name` filled in. */
export function endpointPath(endpoint, params = {}) {
  return endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
}
