import { createEmitter } from './createEmitter.js';

export function createLinkingStandIn() {
  const arrivals = createEmitter();
  const opened = [];
  let launchUrl = null;

  return {
    library: {
      openURL: async url => void opened.push(url),
      sendIntent: async action => void opened.push(action),
      getInitialURL: async () => launchUrl,
      addEventListener: (type, listener) => arrivals.add(listener),
    },
    controls: {
      opened,
      launchWith: url => (launchUrl = url),
      receive: url => arrivals.emit({ url }),
    },
  };
}
