import { healthEndpoint } from '@radblatt/shared/api/health.js';

export function createNetwork({ netInfo }, { serverUrl }) {
  // Left alone, NetInfo polls a Google address. Each of our requests finds out for itself whether
  // the server can be reached, so nothing needs polling.
  netInfo.configure({
    reachabilityUrl: serverUrl + healthEndpoint.path,
    reachabilityShouldRun: () => false,
  });

  return {
    /** Reports whether there is a connection, at once and on each change. Unknown counts as yes. */
    watch: onChange => netInfo.addEventListener(state => onChange(state.isConnected !== false)),
  };
}
